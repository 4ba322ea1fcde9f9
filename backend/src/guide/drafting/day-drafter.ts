import {
  getTripPlan,
  MAX_PROPOSALS_PER_REPLY,
  projectAdditions,
  type DayLimits,
  type GazetteerPlace,
  type LocalTime,
  type PlanDay,
  type ProposalInput,
  type TripPlan,
  type TripState,
} from '@daybyday/core';
import type { Candidate } from '../planning/candidate.ts';
import { DayPlanner } from '../planning/day-planner.ts';
import { listPlannedStops } from '../planning/planned-stop.ts';
import { isEveningPlace } from '../planning/visit-times.ts';
import {
  addCafe,
  addEveningHighlight,
  addEveningStop,
  addSunset,
  listEveningHighlights,
} from './add-extras.ts';
import type { Area } from './area.ts';
import type { CandidatePool } from './candidate-pool.ts';
import { chooseRestaurants } from './choose-restaurants.ts';
import { closeMorningGaps, moveSightsToMorning, removeAwaitedLunch } from './morning-gaps.ts';
import { reserveMeals, type DraftedMeal } from './reserve-meals.ts';
import { getSightBudget, type SightBudget } from './sight-budget.ts';
import { SightSelector } from './sight-selector.ts';
import { buildTransferInput, type Transfer } from './transfers.ts';

const MAX_ATTEMPTS_PER_CHOICE = 8;
/** A day with an evening highlight of this length, such as an aurora tour, may end after midnight. */
const NIGHT_TOUR = { minMinutes: 200, latestEnd: '01:30' };

/** A stretch of a day in one area. By default it is the whole day, from the area's centre and back. */
export interface Segment extends DayLimits {
  meals?: readonly DraftedMeal[];
  budget?: SightBudget;
  /** Cards to leave for the rest of the day. */
  reservedCardCount?: number;
  /** The traveller moves on afterwards, and can have lunch on the way or on arrival. */
  isBeforeJourney?: boolean;
}

/** Collects one day's cards. Each step sees the trip with the cards of the steps before it. */
export class DayDrafter {
  readonly proposalInputs: ProposalInput[] = [];
  /** Those of the daytime, in time order. */
  readonly sights: Candidate[] = [];

  constructor(
    public state: TripState,
    readonly dayIndex: number,
    readonly pool: CandidatePool,
  ) {}

  get plan(): TripPlan {
    return getTripPlan(this.state);
  }

  get day(): PlanDay {
    return this.plan.days[this.dayIndex];
  }

  addTransfer(transfer: Transfer, startTime: LocalTime): void {
    this.addInputs(
      [buildTransferInput(transfer, this.day.date, startTime)],
      [transfer.origin, transfer.terminus],
    );
  }

  /** Chooses the sights and meals of a segment, and adds nothing yet. */
  planSegment(fullArea: Area, segment: Segment): DayPlanner {
    const { meals = ['lunch', 'dinner'], budget, reservedCardCount = 0, ...limits } = segment;
    const { preferences, center } = fullArea;
    const hasEvening = !budget && meals.includes('dinner');
    const eveningHighlights = hasEvening ? listEveningHighlights(fullArea) : [];
    const hasNightTour = (eveningHighlights.at(0)?.durationMin ?? 0) >= NIGHT_TOUR.minMinutes;
    const planner = new DayPlanner(this.plan, this.day, {
      earliestStart: limits.earliestStart ?? preferences.earliestStart,
      latestEnd:
        limits.latestEnd ??
        preferences.latestEnd ??
        (hasNightTour ? NIGHT_TOUR.latestEnd : undefined),
      startLocation: limits.startLocation ?? center,
      endLocation: limits.endLocation ?? center,
      shouldAvoidBacktracking: true,
      maxAttemptsPerChoice: MAX_ATTEMPTS_PER_CHOICE,
      maxStopCount: MAX_PROPOSALS_PER_REPLY - this.proposalInputs.length - reservedCardCount,
    });
    const getUnusedArea = (): Area => {
      const usedIds = new Set(
        [...this.pool.usedPlaces, ...planner.listPlaces()].map(({ id }) => id),
      );
      return { ...fullArea, candidates: fullArea.candidates.filter(({ id }) => !usedIds.has(id)) };
    };
    if (preferences.shouldIncludeSunset && !budget) {
      addSunset(planner, getUnusedArea());
    }
    reserveMeals(planner, fullArea, meals);
    const area = getUnusedArea();
    const selector = new SightSelector(
      planner,
      area,
      budget ?? getSightBudget(area, this.plan.pace),
    );
    selector.addMainVisit();
    // A long visit may have displaced lunch, which can still follow it.
    reserveMeals(planner, area, meals);
    const hasEveningStop = addEveningHighlight(
      planner,
      area,
      eveningHighlights.filter(({ place }) => area.candidates.includes(place)),
    );
    selector.addOtherVisits();
    reserveMeals(planner, area, meals);
    if (hasEvening && !hasEveningStop) {
      addEveningStop(planner, getUnusedArea());
    }
    chooseRestaurants(planner, area);
    planner.optimizeOrder();
    if (!budget) {
      moveSightsToMorning(planner);
      selector.fillMorningGaps();
      addCafe(planner, getUnusedArea(), selector.sights);
    }
    if (segment.isBeforeJourney) {
      removeAwaitedLunch(planner);
    }
    planner.optimizeOrder();
    closeMorningGaps(planner);
    return planner;
  }

  /** `firstStopNote` is added to the reason of the first stop. */
  addSegment(planner: DayPlanner, firstStopNote?: string): void {
    const { preferences } = this.pool.wishes;
    const inputs = listPlannedStops(planner).map((stop) => stop.proposalInput);
    if (firstStopNote) {
      inputs[0].reason += ` ${firstStopNote}`;
    }
    preferences.shouldIncludeSunset &&= !planner.stops.some((stop) => stop.sunsetTime);
    this.sights.push(...planner.listSights().filter((place) => !isEveningPlace(place)));
    this.pool.addUsedPlaces(planner.listPlaces(), this.dayIndex);
    this.addInputs(inputs, planner.listPlaces());
  }

  private addInputs(proposalInputs: ProposalInput[], places: GazetteerPlace[]): void {
    this.proposalInputs.push(...proposalInputs);
    this.state = projectAdditions(this.state, proposalInputs, places);
  }
}
