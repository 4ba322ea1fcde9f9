import { describeSentences, type Proposal, type ReplySentence } from '@daybyday/core';
import type { ReplyRow } from './conversation/conversation-queries.ts';
import type { GroupContent } from './conversation/conversation.service.ts';
import type { DraftPage } from './drafting/draft-pages.ts';

/** A reply whose cards have not been validated yet. */
export interface Answer extends DraftPage, GroupContent {
  /** What an import says, before `text`. */
  sentences?: ReplySentence[];
  /** The unapplied cards with which this answer's cards are checked. */
  earlierProposals: Proposal[];
  replacedProposalIds: string[];
  nextImportOffset?: number | null;
  groupId?: string;
  /** The group of the cards that these replace, with which they are then reviewed. */
  cardGroupId?: string;
}

export const PLAIN_ANSWER: Answer = {
  text: '',
  proposalInputs: [],
  days: [],
  nextDayIndex: null,
  earlierProposals: [],
  replacedProposalIds: [],
};

/** An app of schema version 1 does not ask for an import's later pages. */
const VERSION_1_PAGE_TEXT =
  'Here are the first cards. Apply them, then send the file again for the rest.';

/** Returns the reply's message. `answer.text` may mention cards that validation discarded. */
export function describeAnswer(
  answer: Answer,
  discardedCount: number,
  schemaVersion: number,
): Pick<ReplyRow, 'text' | 'sentences'> {
  const sentences = [...(answer.sentences ?? [])];
  if (answer.text) {
    sentences.push({ code: 'text', text: answer.text });
  }
  if (discardedCount > 0) {
    sentences.push({ code: 'cards_discarded', count: discardedCount });
  }
  const text = describeSentences(sentences);
  return {
    text: answer.nextImportOffset && schemaVersion === 1 ? `${text} ${VERSION_1_PAGE_TEXT}` : text,
    sentences: answer.sentences ? sentences : null,
  };
}
