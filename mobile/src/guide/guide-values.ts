import type { CardChoices, GuideResponse } from '@daybyday/core';
import type { DeviceValueKind } from '../database/device-values';

export interface CardDecision {
  status: 'pending' | 'approved' | 'rejected';
  choices?: CardChoices;
  /** The card counts as applied while this change set is in effect, so Undo reopens it. */
  changeSetId?: string;
}

export interface UnsentAttachment {
  id: string;
  fileName: string;
  mime: string;
  /** The file in the app's storage. */
  relativePath: string;
}

export interface UnsentMessage {
  text: string;
  attachments: readonly UnsentAttachment[];
}

/** By the id of the guide's message. */
export const GUIDE_REPLIES: DeviceValueKind<GuideResponse> = { name: 'guideReply' };

/** By proposal id. */
export const CARD_DECISIONS: DeviceValueKind<CardDecision> = { name: 'cardDecision' };

/** By trip id. */
export const UNSENT_MESSAGES: DeviceValueKind<UnsentMessage> = { name: 'unsentMessage' };
