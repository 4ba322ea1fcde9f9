import type { ExtractedBooking } from '../../src/booking-import/booking-reader.ts';
import {
  DEFAULT_CONSTRAINTS,
  type PlanningConstraints,
} from '../../src/guide/drafting/planning-constraints.ts';
import type {
  ConstraintsRequest,
  GuideModel,
  GuideModelRequest,
  GuideReply,
} from '../../src/guide/guide-model.ts';

const CANNED_EVENTS = [
  { title: 'Morning walk', startTime: '08:00', durationMin: 30 },
  { title: 'Coffee break', startTime: '15:00', durationMin: 30 },
  { title: 'Evening stroll', startTime: '21:00', durationMin: 30 },
];

export function buildCannedReply({ plan }: GuideModelRequest): GuideReply {
  return {
    text: 'Here are three ideas.',
    proposalInputs: CANNED_EVENTS.map((event) => ({
      action: 'add',
      date: plan.startDate,
      event,
      reason: 'It fits the day.',
    })),
  };
}

/** Answers with three canned additions, or with whatever `buildReply` returns or throws. */
export class FakeGuideModel implements GuideModel {
  readonly name = 'FakeGuideModel';
  readonly requests: GuideModelRequest[] = [];
  readonly constraintsRequests: ConstraintsRequest[] = [];
  constraints: Partial<PlanningConstraints> = {};
  buildReply: (request: GuideModelRequest) => GuideReply | Promise<GuideReply> = buildCannedReply;

  async generateReply(request: GuideModelRequest): Promise<GuideReply> {
    this.requests.push(request);
    return this.buildReply(request);
  }

  async readConstraints(request: ConstraintsRequest): Promise<PlanningConstraints> {
    this.constraintsRequests.push(request);
    return { ...DEFAULT_CONSTRAINTS, ...this.constraints };
  }

  async readBookings(): Promise<ExtractedBooking[]> {
    return [];
  }
}
