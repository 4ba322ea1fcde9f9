import {
  buildApplyOps,
  createId,
  DEFAULT_PLACE_DETAILS,
  getReferenceKey,
  runSteps,
  validateProposals,
  type CardChoices,
  type GazetteerPlace,
  type ProposalCard,
  type ProposalInput,
  type ProposedEvent,
  type TripState,
} from '../src/index.ts';
import { commitOps } from './build-trip.ts';
import { buildDailyHours, CASTLE, CATHEDRAL, MADRID_AIRPORT, TOWER } from './places.ts';

function buildGazetteerPlace(place: typeof CASTLE, dayHours?: string): GazetteerPlace {
  return {
    ...place,
    id: place.providerPlaceId,
    address: '',
    openingHours: dayHours ? buildDailyHours(dayHours) : null,
    ...DEFAULT_PLACE_DETAILS,
    category: 'sight',
    currency: null,
    interests: [],
    visitMinutes: 60,
    popularity: 50,
  };
}

/** The places that a test proposal input can refer to by name. */
export const TEST_GAZETTEER = [
  buildGazetteerPlace(CASTLE, '09:00-18:00'),
  buildGazetteerPlace(CATHEDRAL),
  buildGazetteerPlace(TOWER),
  buildGazetteerPlace(MADRID_AIRPORT),
];

/** By default an hour at 10:00 on the default trip's first day. */
export function buildAddInput(
  event: ProposedEvent = {},
  fields: Partial<ProposalInput> = {},
): ProposalInput {
  return {
    action: 'add',
    date: '2027-06-03',
    event: { title: 'Walk', startTime: '10:00', durationMin: 60, ...event },
    reason: 'It fits.',
    ...fields,
  };
}

export function validateInputs(state: TripState, proposalInputs: ProposalInput[]) {
  const gazetteerMatches = new Map(
    TEST_GAZETTEER.map((place) => [getReferenceKey({ name: place.name }), place]),
  );
  return runSteps(
    validateProposals(proposalInputs, { state, gazetteerMatches, messageId: createId() }),
  );
}

/** Returns the cards of one reply. */
export function buildCards(
  state: TripState,
  proposalInputs: ProposalInput[],
  status: ProposalCard['status'] = 'approved',
  choices?: CardChoices,
): ProposalCard[] {
  return validateInputs(state, proposalInputs).proposals.map((proposal) => ({
    proposal,
    status,
    choices,
  }));
}

export function applyCards(state: TripState, cards: ProposalCard[]) {
  return commitOps(state, buildApplyOps(state, cards));
}
