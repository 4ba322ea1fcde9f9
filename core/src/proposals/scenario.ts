import QuickLRU from 'quick-lru';
import type { TripState } from '../change-sets/index.ts';
import { getTripPlan, type TripPlan } from '../plan/index.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import { isJourney } from '../travel/index.ts';
import { checkTrip, listNewOrWorseIssues, type TripIssue } from '../trip-check/index.ts';
import { getCardDate } from './card-dates.ts';
import type { CardSelection } from './card-selection.ts';
import { projectOps } from './project-ops.ts';
import type { ProposalCard } from './proposal.ts';
import { buildSelectionOps } from './selection-ops.ts';

/** The trip as it would be with a selection of cards applied. */
export interface Scenario {
  plan: TripPlan;
  /** Every issue that the selection creates or worsens is listed under at least one proposal. */
  issuesByProposalId: ReadonlyMap<string, TripIssue[]>;
}

/** A card can cause an issue that does not name its event: by removing a stay, for example. */
function isIndirectCause(card: ProposalCard, issue: TripIssue): boolean {
  const { before } = card.proposal.payload;
  if (issue.kind !== 'no_lodging') {
    return issue.date === before?.date || issue.date === getCardDate(card);
  }
  const couldCoverNight = before !== null && (before.type === 'lodging' || isJourney(before));
  return couldCoverNight || Boolean(card.choices?.shouldExtendTrip);
}

function listCauses(cards: ProposalCard[], issue: TripIssue): ProposalCard[] {
  const directCauses = cards.filter((card) =>
    issue.eventIds.includes(card.proposal.payload.eventId),
  );
  if (directCauses.length > 0) {
    return directCauses;
  }
  const indirectCauses = cards.filter((card) => isIndirectCause(card, issue));
  return indirectCauses.length > 0 ? indirectCauses : cards;
}

function buildScenario(state: TripState, selection: CardSelection): Scenario {
  const currentPlan = getTripPlan(state);
  const plan = getTripPlan(projectOps(state, buildSelectionOps(state, selection)), currentPlan);
  const issuesByProposalId = new Map<string, TripIssue[]>(
    selection.cards.map(({ proposal }) => [proposal.id, []]),
  );
  for (const issue of listNewOrWorseIssues(checkTrip(currentPlan), checkTrip(plan))) {
    for (const { proposal } of listCauses(selection.cards, issue)) {
      issuesByProposalId.get(proposal.id)?.push(issue);
    }
  }
  return { plan, issuesByProposalId };
}

const MAX_CACHED_SCENARIOS = 8;
const getScenarioCache = memoizeByIdentity<TripState, QuickLRU<string, Scenario>>(
  () => new QuickLRU({ maxSize: MAX_CACHED_SCENARIOS }),
);

/** Caches the latest few, since approving a card leaves the scenario of its whole group as it was. */
export function getScenario(state: TripState, selection: CardSelection): Scenario {
  const cache = getScenarioCache(state);
  const key = JSON.stringify(
    selection.cards.map(({ proposal, choices }) => [proposal.id, choices]),
  );
  const scenario = cache.get(key) ?? buildScenario(state, selection);
  cache.set(key, scenario);
  return scenario;
}
