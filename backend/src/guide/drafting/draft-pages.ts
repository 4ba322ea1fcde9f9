import {
  addDaysToDate,
  getPlaceKey,
  listPlanEvents,
  MAX_PROPOSALS_PER_REPLY,
  type DraftDay,
  type LocalDate,
  type Proposal,
  type ProposalInput,
  type ProposedRoute,
  type TripPlan,
} from '@daybyday/core';
import type { DraftedDay } from './trip-drafter.ts';

const OUTDATED_TEXT =
  "Your dates or your route have changed, so I've stopped this draft. Ask me to plan the trip again.";

export interface StoredDraft {
  /** The message of the first page. */
  text: string;
  days: DraftedDay[];
  /** What the draft assumes of each day of the trip. */
  tripDays: { date: LocalDate; destinationKey: string | null }[];
}

export interface DraftPage {
  text: string;
  proposalInputs: ProposalInput[];
  days: DraftDay[];
  nextDayIndex: number | null;
}

function listTripDays({ days }: TripPlan): StoredDraft['tripDays'] {
  return days.map(({ date, destination }) => ({
    date,
    destinationKey: destination && getPlaceKey(destination),
  }));
}

/**
 * The first card and every transfer carry a route that the draft chose, so applying any of them sets
 * it. A route that is only a travel mode has no transfers, and is small enough for every card.
 */
export function createStoredDraft(
  plan: TripPlan,
  draftedDays: DraftedDay[],
  route: ProposedRoute | null,
  text: string,
): StoredDraft {
  const days = draftedDays.filter(({ proposalInputs }) => proposalInputs.length > 0);
  const routeInputs = days
    .flatMap((day) => day.proposalInputs)
    .filter((input, index) => index === 0 || input.endPlace || route?.stops.length === 0);
  for (const input of routeInputs) {
    input.route = route ?? undefined;
  }
  return { text, days, tripDays: listTripDays(plan) };
}

/** A trip without a route has not applied the draft's yet. */
function isOutdated({ tripDays }: StoredDraft, plan: TripPlan): boolean {
  return (
    tripDays.length !== plan.days.length ||
    listTripDays(plan).some(
      ({ date, destinationKey }, index) =>
        date !== tripDays[index].date ||
        (destinationKey !== tripDays[index].destinationKey && destinationKey !== null),
    )
  );
}

/** A draft may return to a restaurant, so a meal counts only on the same date. */
function isPlanned({ date, event, place, endPlace }: ProposalInput, plan: TripPlan): boolean {
  return (
    place !== undefined &&
    !endPlace &&
    listPlanEvents(plan).some(
      (other) =>
        other.place?.providerPlaceId === place.id &&
        (event?.type !== 'meal' || other.date === date),
    )
  );
}

/** Leaves out the visits that are too early to affect `page`, so that each page costs the same. */
export function omitDistantVisits(proposals: Proposal[], { days }: DraftPage): Proposal[] {
  const previousDate = days.length > 0 ? addDaysToDate(days[0].date, -1) : '';
  return proposals.filter(
    ({ payload: { date, event, route } }) =>
      route || (event.type !== 'activity' && event.type !== 'meal') || (date ?? '') >= previousDate,
  );
}

/** Returns as many whole days from `firstIndex` as one reply has cards for. */
export function getDraftPage(draft: StoredDraft, plan: TripPlan, firstIndex: number): DraftPage {
  if (isOutdated(draft, plan)) {
    return { text: OUTDATED_TEXT, proposalInputs: [], days: [], nextDayIndex: null };
  }
  const remainingDays = draft.days.filter(({ dayIndex }) => dayIndex >= firstIndex);
  let cardCount = 0;
  const days = remainingDays.filter(
    ({ proposalInputs }) => (cardCount += proposalInputs.length) <= MAX_PROPOSALS_PER_REPLY,
  );
  return {
    text:
      days.map(({ dayIndex, title }) => `Day ${dayIndex + 1}${title && `: ${title}`}.`).join(' ') ||
      draft.text,
    proposalInputs: days
      .flatMap((day) => day.proposalInputs)
      .filter((input) => !isPlanned(input, plan)),
    days: days.map(({ date, title, destinationName }) => ({ date, title, destinationName })),
    nextDayIndex: remainingDays.at(days.length)?.dayIndex ?? null,
  };
}
