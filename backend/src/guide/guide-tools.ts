import {
  checkTrip,
  createId,
  MAX_PROPOSALS_PER_REPLY,
  optimizeDay,
  projectProposals,
  validateProposals,
  type Coordinates,
  type GazetteerPlace,
  type LocalDate,
  type LocalTime,
  type PlaceCategory,
  type PlaceReference,
  type Proposal,
  type ProposalInput,
  type Stop,
  type TripPlan,
  type TripState,
  type ValidationResult,
} from '@daybyday/core';
import { runStepsWithPauses } from '../common/time-slicer.ts';
import type { PlacesService } from '../places/places.service.ts';
import { buildMoveInput } from './planning/build-move-input.ts';
import { assessDayLoad, type DayLoad } from './planning/day-load.ts';
import { findSlot, type SlotResult } from './planning/find-slot.ts';
import { listRemovalProposals, listFixProposals } from './planning/fix-issue.ts';
import { matchInputPlaces, matchPlace } from './planning/match-places.ts';
import { listSightEvents, rankDays } from './planning/rank-days.ts';
import {
  SUGGESTION_COUNT,
  suggestStops,
  type SuggestionRequest,
  type Suggestions,
} from './planning/suggest-stops.ts';
import { TripGazetteer } from './planning/trip-gazetteer.ts';

const PLACES_PER_SEARCH = 10;
const INDOOR_CATEGORIES: PlaceCategory[] = ['museum', 'sight', 'market'];
const WHOLE_DAY = { earliestStart: '00:00', latestEnd: '00:00' };

/** Everything that a guide model can do. The tools only read, and only one trip. */
export class GuideTools {
  private readonly plan: TripPlan;

  constructor(
    private readonly places: PlacesService,
    readonly gazetteer: TripGazetteer,
  ) {
    this.plan = gazetteer.plan;
  }

  /** Matches word prefixes and one typo per word, and prefers places near where that day is spent. */
  searchPlaces(query: string, dayIndex = 0): Promise<GazetteerPlace[]> {
    const near = this.gazetteer.findLocation(dayIndex);
    const { date } = this.plan.days[dayIndex];
    return this.places.searchPlaces({ query, near, date, limit: PLACES_PER_SEARCH });
  }

  findNearbyPlaces(
    near: Coordinates,
    categories?: PlaceCategory[],
    dayIndex = 0,
  ): Promise<GazetteerPlace[]> {
    const { date } = this.plan.days[dayIndex];
    return this.places.findNearbyPlaces({ near, categories, date, limit: PLACES_PER_SEARCH });
  }

  /** Matches by id or by exact name, as validation does. */
  matchPlace(reference: PlaceReference, dayIndex = 0): Promise<GazetteerPlace | null> {
    return matchPlace(this.places, this.gazetteer, reference, this.plan.days[dayIndex].date);
  }

  suggestStops(request: SuggestionRequest): Promise<Suggestions> {
    return suggestStops(this.gazetteer, request);
  }

  /** Without `dayIndex`, tries the days that suit the stop's place best. */
  findSlot(stop: Stop, dayIndex?: number): SlotResult {
    return findSlot(this.plan, rankDays(this.gazetteer, dayIndex, stop.place), stop);
  }

  /** Returns the best date on which `startTime` is free, else the best for the stop's place. */
  findDate(stop: Stop, startTime: LocalTime, dayIndex?: number): LocalDate {
    const days = rankDays(this.gazetteer, dayIndex, stop.place);
    const fixedStop = { ...stop, earliestStart: startTime, latestStart: startTime };
    return findSlot(this.plan, days, fixedStop, WHOLE_DAY).date;
  }

  /** Exchanges the day's unbooked outdoor visits for indoor ones. Empty if it has or finds none. */
  async replaceOutdoorVisits(dayIndex: number): Promise<ProposalInput[]> {
    const removals = listSightEvents(this.plan.days[dayIndex])
      .filter(({ booking, place }) => !booking && place?.tags.includes('outdoor'))
      .slice(0, MAX_PROPOSALS_PER_REPLY - SUGGESTION_COUNT)
      .map(({ id }): ProposalInput => ({
        action: 'remove',
        eventId: id,
        reason: 'It is outdoors.',
      }));
    if (removals.length === 0) {
      return [];
    }
    const { proposals } = await this.validateProposals(removals);
    const { stops } = await suggestStops(this.projectGazetteer(proposals), {
      dayIndex,
      categories: INDOOR_CATEGORIES,
      tags: ['indoor'],
      count: Math.min(removals.length, SUGGESTION_COUNT),
    });
    return stops.length === 0 ? [] : [...stops.map((stop) => stop.proposalInput), ...removals];
  }

  assessDayLoad(dayIndex: number): DayLoad {
    return assessDayLoad(this.plan, dayIndex);
  }

  /** Takes one unbooked visit off the day. */
  reduceDayLoad(dayIndex: number): Promise<ProposalInput[]> {
    return listRemovalProposals(this.gazetteer, this.plan.days[dayIndex].events);
  }

  /** Returns no proposal if no better order exists, or if it needs more cards than a reply has. */
  optimizeDay(dayIndex: number): { proposalInputs: ProposalInput[]; savedMinutes: number } {
    const optimization = optimizeDay(this.gazetteer.state, this.plan.days[dayIndex].id, Date.now());
    const { moves = [], savedMinutes = 0 } = optimization ?? {};
    const proposalInputs = moves.map(({ event, after }) =>
      buildMoveInput(event, after, 'Part of the shorter route.'),
    );
    return {
      proposalInputs: proposalInputs.length > MAX_PROPOSALS_PER_REPLY ? [] : proposalInputs,
      savedMinutes,
    };
  }

  /** Fixes the issues in turn, each on the plan that the fixes before it leave. */
  async fixIssues(issueIds: readonly string[]): Promise<ProposalInput[]> {
    const proposalInputs: ProposalInput[] = [];
    const openIssueIds = new Set(issueIds);
    let { gazetteer } = this;
    for (let stepCount = 0; stepCount < MAX_PROPOSALS_PER_REPLY; stepCount++) {
      const issue = checkTrip(gazetteer.plan).find(({ id }) => openIssueIds.has(id));
      if (!issue) {
        break;
      }
      const stepInputs = await listFixProposals(gazetteer, issue);
      const result = await this.validateProposals([...proposalInputs, ...stepInputs]);
      if (stepInputs.length === 0 || result.discardedInputs.length > 0) {
        openIssueIds.delete(issue.id);
      } else {
        proposalInputs.push(...stepInputs);
        gazetteer = this.projectGazetteer(result.proposals);
      }
    }
    return proposalInputs;
  }

  async validateProposals(
    proposalInputs: readonly ProposalInput[],
    messageId = createId(),
    groupId = messageId,
    storedState?: TripState,
  ): Promise<ValidationResult> {
    const { state } = this.gazetteer;
    const gazetteerMatches = await matchInputPlaces(this.places, this.gazetteer, proposalInputs);
    return runStepsWithPauses(
      validateProposals(proposalInputs, {
        state,
        gazetteerMatches,
        messageId,
        groupId,
        storedState,
      }),
    );
  }

  private projectGazetteer(proposals: Proposal[]): TripGazetteer {
    const { state, rejectedPlaceIds } = this.gazetteer;
    return new TripGazetteer(this.places, projectProposals(state, proposals), rejectedPlaceIds);
  }
}
