import type { DraftDay, ProposalCard } from '@daybyday/core';
import { listCards, type ChatTurn } from './turns';

export interface DraftDayCards extends DraftDay {
  /** In time order. */
  cards: ProposalCard[];
}

function listTurnDays(turn: ChatTurn): DraftDay[] {
  return turn.flatMap(({ days }) => days ?? []);
}

/** A draft of one day is short enough for the chat. */
export function hasOverview(turn: ChatTurn): boolean {
  const dayCount = listTurnDays(turn).length;
  return dayCount > 1 || (dayCount === 1 && turn[0].nextDayIndex !== null);
}

/** Returns the days of the draft that starts with `messageId`, with the later cards that replaced its own. */
export function listDraftDays(turns: readonly ChatTurn[], messageId: string): DraftDayCards[] {
  const turnIndex = turns.findIndex(([reply]) => reply.message.id === messageId);
  const [turn = [], ...laterTurns] = turnIndex === -1 ? [] : turns.slice(turnIndex);
  const replacements = laterTurns.filter(
    (other) => !hasOverview(other) && other[0].replacedProposalIds?.length,
  );
  const getStartTime = ({ proposal }: ProposalCard): string =>
    proposal.payload.event.startTime ?? '';
  const cards = listCards([turn, ...replacements].flat())
    .filter(({ proposal }) => proposal.action === 'add')
    .sort((first, second) => getStartTime(first).localeCompare(getStartTime(second)));
  return listTurnDays(turn)
    .map((day) => ({
      ...day,
      cards: cards.filter(({ proposal }) => proposal.payload.date === day.date),
    }))
    .filter((day) => day.cards.length > 0)
    .sort((first, second) => first.date.localeCompare(second.date));
}
