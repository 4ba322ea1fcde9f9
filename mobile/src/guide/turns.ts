import type { GuideResponse, Proposal, ProposalCard } from '@daybyday/core';
import type { CardDecision } from './guide-values';

export interface ChatReply extends GuideResponse {
  cards: ProposalCard[];
}

/** The replies to one request: several for a long draft, otherwise one. */
export type ChatTurn = ChatReply[];

export interface StoredChat {
  replies: ReadonlyMap<string, GuideResponse>;
  decisions: ReadonlyMap<string, CardDecision>;
  appliedChangeSetIds: ReadonlySet<string>;
}

/** Returns the newest step of the newest draft. Its `nextDayIndex` is where that draft resumes. */
export function findLatestDraftReply<Reply extends GuideResponse>(
  replies: readonly Reply[],
): Reply | undefined {
  return replies.filter((reply) => reply.nextDayIndex !== null || !reply.userMessage).at(-1);
}

function isNextDraftStep(previousReply: GuideResponse, reply: GuideResponse): boolean {
  const proposals = [...previousReply.proposals, ...reply.proposals];
  return (
    previousReply.nextDayIndex !== null &&
    reply.userMessage === null &&
    proposals.every(({ groupId }) => groupId === proposals[0].groupId)
  );
}

function buildCard(
  proposal: Proposal,
  { decisions, appliedChangeSetIds }: StoredChat,
): ProposalCard {
  const { status = 'pending', choices, changeSetId = '' } = decisions.get(proposal.id) ?? {};
  return { proposal, status: appliedChangeSetIds.has(changeSetId) ? 'applied' : status, choices };
}

/** Returns the conversation, oldest first. */
export function buildTurns(chat: StoredChat): ChatTurn[] {
  const replies = Array.from(chat.replies.values()).sort(
    (first, second) => Date.parse(first.message.createdAt) - Date.parse(second.message.createdAt),
  );
  const turns: ChatTurn[] = [];
  replies.forEach((reply, index) => {
    if (index === 0 || !isNextDraftStep(replies[index - 1], reply)) {
      turns.push([]);
    }
    const cards = reply.proposals.map((proposal) => buildCard(proposal, chat));
    turns[turns.length - 1].push({ ...reply, cards });
  });
  return turns;
}

export function listCards(replies: readonly ChatReply[]): ProposalCard[] {
  return replies.flatMap(({ cards }) => cards);
}
