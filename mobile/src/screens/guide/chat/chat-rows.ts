import type { GuideMessage, LocalDate, ProposalCard, TripState } from '@daybyday/core';
import type { ConversationState } from '../../../guide/conversation';
import { hasOverview, listDraftDays, type DraftDayCards } from '../../../guide/drafts';
import { findPausedImport, type ImportPosition } from '../../../guide/imports';
import {
  findLatestDraftReply,
  listCards,
  type ChatReply,
  type ChatTurn,
} from '../../../guide/turns';

export type ChatRow = { key: string; isTurnStart?: boolean } & (
  | { kind: 'question'; text: string; fileNames: string[] }
  | { kind: 'answer'; message: GuideMessage }
  | { kind: 'day'; date: LocalDate | null; cards: ProposalCard[] }
  | { kind: 'card'; card: ProposalCard }
  | { kind: 'unreadBooking'; sourceFileId: string | undefined; fileName: string | null }
  | { kind: 'draft'; messageId: string; days: DraftDayCards[] }
  | { kind: 'pausedDraft'; dayIndex: number }
  | { kind: 'pausedImport'; position: ImportPosition }
  | { kind: 'waiting'; text: string }
);

const PENDING_ROW_KEY = 'pending';

/** Groups by the proposed date, so that a card stays in place when the user chooses another. */
function buildCardRows({ message, cards }: ChatReply): ChatRow[] {
  const dates = new Set(cards.map(({ proposal }) => proposal.payload.date));
  return Array.from(dates)
    .sort()
    .flatMap((date) => {
      const dayCards = cards.filter(({ proposal }) => proposal.payload.date === date);
      return [
        { kind: 'day', key: `${message.id}/${date}`, date, cards: dayCards },
        ...dayCards.map((card): ChatRow => ({ kind: 'card', key: card.proposal.id, card })),
      ];
    });
}

function buildQuestionRow(state: TripState, { id, text, attachmentIds }: GuideMessage): ChatRow {
  const fileNames = attachmentIds.map(
    (attachmentId) => state.attachment.get(attachmentId)?.fileName || 'Attachment',
  );
  return { kind: 'question', key: id, text, fileNames };
}

/** Each file that could not be read gets a row to add it in the editor. */
function buildUnreadBookingRows(state: TripState, { userMessage, message }: ChatReply): ChatRow[] {
  return (message.sentences ?? []).flatMap((sentence, index) => {
    if (sentence.code !== 'unreadable_booking') {
      return [];
    }
    const { fileName } = sentence;
    const sourceFileId = userMessage?.attachmentIds.find(
      (id) => fileName === null || state.attachment.get(id)?.fileName === fileName,
    );
    const isAdded = Boolean(state.attachment.get(sourceFileId ?? '')?.eventId);
    return isAdded
      ? []
      : [{ kind: 'unreadBooking', key: `${message.id}/${index}`, sourceFileId, fileName }];
  });
}

function buildTextRows(state: TripState, reply: ChatReply): ChatRow[] {
  const { userMessage, message } = reply;
  const questionRows = userMessage ? [buildQuestionRow(state, userMessage)] : [];
  return [
    ...questionRows,
    { kind: 'answer', key: message.id, message },
    ...buildUnreadBookingRows(state, reply),
  ];
}

/** The pages of an import read as one reply. A later page's text shows only if it says more than its range. */
function buildImportRows(state: TripState, turn: ChatTurn): ChatRow[] {
  const textRows = turn
    .filter(({ message }) => message.sentences?.some(({ code }) => code !== 'import_page'))
    .flatMap((reply) => buildTextRows(state, reply));
  return [...textRows, ...buildCardRows({ ...turn[0], cards: listCards(turn) })];
}

function buildTurnRows(state: TripState, turn: ChatTurn, turns: readonly ChatTurn[]): ChatRow[] {
  if (turn.every(({ message, days }) => message.sentences && !days?.length)) {
    return buildImportRows(state, turn);
  }
  if (!hasOverview(turn)) {
    return turn.flatMap((reply) => [...buildTextRows(state, reply), ...buildCardRows(reply)]);
  }
  const messageId = turn[0].message.id;
  const days = listDraftDays(turns, messageId);
  const rows = buildTextRows(state, turn[0]);
  return days.length > 0
    ? [...rows, { kind: 'draft', key: `${messageId}/draft`, messageId, days }]
    : rows;
}

/** A failed message is back in the composer, but a failed prompt has no other place to show. */
function buildPendingRows({ status, task }: ConversationState): ChatRow[] {
  if (status === 'running' && task.kind === 'draft' && task.dayIndex === 0) {
    return [{ kind: 'waiting', key: PENDING_ROW_KEY, text: 'Choosing places and times…' }];
  }
  const isShown = status === 'running' || task?.kind === 'prompt';
  if (!task || !('message' in task) || !isShown) {
    return [];
  }
  const fileNames = task.message.attachments.map(({ fileName }) => fileName);
  const rows: ChatRow[] = [
    { kind: 'question', key: PENDING_ROW_KEY, text: task.message.text.trim(), fileNames },
  ];
  if (status === 'running') {
    const text = fileNames.length > 0 ? 'Reading your file…' : 'Thinking…';
    rows.push({ kind: 'waiting', key: 'waiting', text });
  }
  return rows;
}

/** A draft or an import that later messages have followed gets a row to resume it. */
export function buildChatRows(
  state: TripState,
  turns: readonly ChatTurn[],
  conversationState: ConversationState,
): ChatRow[] {
  const replies = turns.flat();
  const draftReply = findLatestDraftReply(replies);
  const isPaused = draftReply !== replies.at(-1) && conversationState.status !== 'running';
  const rowsByTurn = turns.map((turn) => {
    const rows = buildTurnRows(state, turn, turns);
    const dayIndex =
      isPaused && turn.at(-1) === draftReply ? (draftReply?.nextDayIndex ?? null) : null;
    if (dayIndex !== null) {
      rows.push({ kind: 'pausedDraft', key: 'pausedDraft', dayIndex });
    }
    const position = turn === turns.at(-1) ? undefined : findPausedImport(turn, replies);
    if (position && conversationState.status !== 'running') {
      rows.push({ kind: 'pausedImport', key: `${turn[0].message.id}/paused`, position });
    }
    return rows;
  });
  return [...rowsByTurn, buildPendingRows(conversationState)].flatMap((rows) =>
    rows.map((row, index) => ({ ...row, isTurnStart: index === 0 })),
  );
}
