import {
  MAX_REPORTED_PROPOSALS,
  type GuideRequest,
  type GuideResponse,
  type Proposal,
  type ProposalCard,
} from '@daybyday/core';
import type { CardDecision } from './guide-values';

export interface ChatReply extends GuideResponse {
  cards: ProposalCard[];
}

/** The replies to one request: several for a long draft or import, otherwise one. */
export type ChatTurn = ChatReply[];

export interface StoredChat {
  replies: ReadonlyMap<string, GuideResponse>;
  decisions: ReadonlyMap<string, CardDecision>;
  appliedChangeSetIds: ReadonlySet<string>;
}

function isLaterImportPage({ message }: GuideResponse): boolean {
  return message.sentences?.[0]?.code === 'import_page';
}

/** Returns the newest step of the newest draft. Its `nextDayIndex` is where that draft resumes. */
export function findLatestDraftReply<Reply extends GuideResponse>(
  replies: readonly Reply[],
): Reply | undefined {
  return replies
    .filter(
      (reply) => reply.nextDayIndex !== null || (!reply.userMessage && !isLaterImportPage(reply)),
    )
    .at(-1);
}

function isNextPage(previousReply: GuideResponse, reply: GuideResponse): boolean {
  const proposals = [...previousReply.proposals, ...reply.proposals];
  return (
    (previousReply.nextImportOffset
      ? isLaterImportPage(reply)
      : previousReply.nextDayIndex !== null) &&
    reply.userMessage === null &&
    proposals.every(({ groupId }) => groupId === proposals[0].groupId)
  );
}

function buildCard(
  proposal: Proposal,
  { decisions, appliedChangeSetIds }: StoredChat,
  latestChangeSetIds: ReadonlySet<string | undefined>,
): ProposalCard {
  const { status = 'pending', choices, changeSetId } = decisions.get(proposal.id) ?? {};
  if (changeSetId === undefined) {
    return { proposal, status, choices };
  }
  if (appliedChangeSetIds.has(changeSetId)) {
    return { proposal, status: 'applied', choices };
  }
  // An undone card stays approved until newer cards arrive. Applying those must not bring it back.
  return { proposal, status: latestChangeSetIds.has(changeSetId) ? status : 'pending', choices };
}

/** Returns the ids of the change sets that applied cards of the newest group. */
function getLatestChangeSetIds(
  replies: readonly GuideResponse[],
  { decisions }: StoredChat,
): Set<string | undefined> {
  const proposals = replies.flatMap((reply) => reply.proposals);
  const latestGroup = proposals.filter(({ groupId }) => groupId === proposals.at(-1)?.groupId);
  return new Set(latestGroup.map(({ id }) => decisions.get(id)?.changeSetId));
}

/** Returns the conversation, oldest first, without the unapplied cards that later ones replaced. */
export function buildTurns(chat: StoredChat): ChatTurn[] {
  const replies = Array.from(chat.replies.values()).sort(
    (first, second) => Date.parse(first.message.createdAt) - Date.parse(second.message.createdAt),
  );
  const latestChangeSetIds = getLatestChangeSetIds(replies, chat);
  const replacedIds = new Set(
    replies.flatMap(({ replacedProposalIds }) => replacedProposalIds ?? []),
  );
  const turns: ChatTurn[] = [];
  replies.forEach((reply, index) => {
    if (index === 0 || !isNextPage(replies[index - 1], reply)) {
      turns.push([]);
    }
    const cards = reply.proposals
      .map((proposal) => buildCard(proposal, chat, latestChangeSetIds))
      .filter(({ proposal, status }) => status === 'applied' || !replacedIds.has(proposal.id));
    turns[turns.length - 1].push({ ...reply, cards });
  });
  return turns;
}

export function listCards(replies: readonly ChatReply[]): ProposalCard[] {
  return replies.flatMap(({ cards }) => cards);
}

/** Returns the cards that are not rejected of the newest draft, unless part of it was applied. */
export function listOpenDraftCards(turns: readonly ChatTurn[]): ProposalCard[] {
  const cards = listCards(turns.filter((turn) => findLatestDraftReply(turn)).at(-1) ?? []);
  const isApplied = cards.some(({ status }) => status === 'applied');
  return isApplied ? [] : cards.filter(({ status }) => status !== 'rejected');
}

/** Returns what the guide must know of the cards. One that was left undecided at an Apply no longer counts. */
export function summarizeDecisions(
  turns: readonly ChatTurn[],
): Pick<GuideRequest, 'openProposalIds' | 'rejectedProposalIds'> {
  const appliedFlags = turns.map((turn) =>
    listCards(turn).some(({ status }) => status === 'applied'),
  );
  const recentCards = new Set(listCards(turns.slice(appliedFlags.lastIndexOf(true) + 1).flat()));
  const listIds = (predicate: (card: ProposalCard) => boolean): string[] =>
    listCards(turns.flat())
      .filter(predicate)
      .slice(-MAX_REPORTED_PROPOSALS)
      .map(({ proposal }) => proposal.id);
  return {
    openProposalIds: listIds(
      (card) => card.status === 'approved' || (card.status === 'pending' && recentCards.has(card)),
    ),
    rejectedProposalIds: listIds(({ status }) => status === 'rejected'),
  };
}
