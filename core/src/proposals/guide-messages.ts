import { z } from 'zod';
import {
  MAX_ATTACHMENTS_PER_MESSAGE,
  MAX_GUIDE_MESSAGE_LENGTH,
  MAX_PROPOSALS_PER_REPLY,
  MAX_TRIP_DAYS,
} from '../limits.ts';
import {
  attachInputError,
  createTextSchema,
  idSchema,
  type ReplySentence,
} from '../schemas/index.ts';
import type { Proposal } from './proposal.ts';
import type { LocalDate } from '../time/index.ts';

export const MAX_REPORTED_PROPOSALS = MAX_TRIP_DAYS * MAX_PROPOSALS_PER_REPLY;
const proposalIdsSchema = z
  .array(z.unknown())
  .max(MAX_REPORTED_PROPOSALS)
  .pipe(z.array(idSchema))
  .default([]);

/** `POST /guide`. */
export const guideRequestSchema = z
  .object({
    tripId: idSchema,
    text: createTextSchema(MAX_GUIDE_MESSAGE_LENGTH).default(''),
    attachmentIds: z.array(idSchema).max(MAX_ATTACHMENTS_PER_MESSAGE).default([]),
    /** The unapplied cards that the guide treats as part of the trip, and may replace. */
    openProposalIds: proposalIdsSchema,
    /** The guide does not suggest their places again. */
    rejectedProposalIds: proposalIdsSchema,
    /** Asks for a draft of whole days, starting with this one. */
    draftFromDayIndex: z
      .int()
      .min(0)
      .max(MAX_TRIP_DAYS - 1)
      .optional(),
    /** Asks for the page of an import that starts after this many cards. 0 is the first page. */
    importOffset: z.int32().min(0).optional(),
  })
  .refine(
    ({ text, attachmentIds, draftFromDayIndex, importOffset = 0 }) =>
      text !== '' ||
      attachmentIds.length > 0 ||
      draftFromDayIndex !== undefined ||
      importOffset > 0,
    attachInputError({ code: 'message_required' }),
  );
export type GuideRequest = z.infer<typeof guideRequestSchema>;

export interface GuideMessage {
  id: string;
  tripId: string;
  authorId: string;
  role: 'user' | 'guide';
  text: string;
  /** Set on an import's reply, whose `text` is these in English. */
  sentences?: ReplySentence[];
  attachmentIds: string[];
  createdAt: string;
}

export interface DraftDay {
  date: LocalDate;
  /** Such as "Train to Kyoto · Gion"; '' for a day of meals only. */
  title: string;
  destinationName: string;
}

export interface GuideResponse {
  /** The message that this answers; null for a draft request without text. */
  userMessage: GuideMessage | null;
  message: GuideMessage;
  proposals: Proposal[];
  /** The days of a draft that this reply covers. Absent from what version 1 stored. */
  days?: DraftDay[];
  /** The open cards that this reply replaces or withdraws. */
  replacedProposalIds?: string[];
  /** The `draftFromDayIndex` that continues this draft, or null if nothing remains. */
  nextDayIndex: number | null;
  /** The `importOffset` that continues this import, or null. Absent from what version 1 stored. */
  nextImportOffset?: number | null;
}

/** `GET /guide/messages`. */
export interface GuideHistory {
  /** Oldest first. */
  replies: GuideResponse[];
}

export const REPORT_REASONS = ['offensive', 'inaccurate', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** `POST /guide/messages/:id/report`. */
export const reportRequestSchema = z.object({ reason: z.enum(REPORT_REASONS) });
export type ReportRequest = z.infer<typeof reportRequestSchema>;
