import {
  getTripPlan,
  MAX_PROPOSALS_PER_REPLY,
  projectAdditions,
  type GazetteerPlace,
  type LocalTime,
  type PlanDay,
  type ProposalInput,
  type TripPlan,
  type TripState,
} from '@daybyday/core';
import { runStepsWithPauses } from '../../common/time-slicer.ts';
import type { Candidate } from '../planning/candidate.ts';
import type { DayPlanner } from '../planning/day-planner.ts';
import { listPlannedStops } from '../planning/planned-stop.ts';
import { isEveningPlace } from '../planning/visit-times.ts';
import { omitPlaces, type Area } from './area.ts';
import type { CandidatePool } from './candidate-pool.ts';
import { planSegment, type Segment } from './plan-segment.ts';
import { buildTransferInput, type Transfer } from './transfers.ts';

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
  planSegment(area: Area, segment: Segment): Promise<DayPlanner> {
    const { plan, day, pool, proposalInputs } = this;
    const freeCardCount = MAX_PROPOSALS_PER_REPLY - proposalInputs.length;
    return runStepsWithPauses(
      planSegment({ plan, day, freeCardCount }, omitPlaces(area, pool.usedPlaces), segment),
    );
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
