import {
  getTripPlan,
  type Proposal,
  type ProposalInput,
  type ReplySentence,
  type TripPlan,
  type TripState,
} from '@daybyday/core';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { ApiException } from '../common/api-exception.ts';
import { KeyedQueue } from '../common/keyed-queue.ts';
import { MediaService, type MediaFile } from '../media/media.service.ts';
import { BOOKING_READER, type BookingReader, type ExtractedBooking } from './booking-reader.ts';
import { BookingResolver } from './proposals/booking-resolver.ts';
import { buildProposalInputs } from './proposals/build-proposal-inputs.ts';
import { checkAgainstSources } from './proposals/check-against-sources.ts';
import { mergeBookings, supplementBookings } from './proposals/merge-bookings.ts';
import type { ResolvedBooking } from './proposals/resolved-booking.ts';
import type { Confirmation } from './files/read-document.ts';
import { UnpackPool } from './files/unpack-pool.ts';
import { extractRequest } from './extract-request.ts';
import { isConfirmationText } from './is-confirmation-text.ts';
import { listReplySentences, type FileOutcome } from './list-reply-sentences.ts';
import { readBookingsLocally } from './local-reader/read-bookings-locally.ts';
import { isPastedTable } from './structured/table/read-itinerary.ts';

export interface BookingImportRequest {
  state: TripState;
  userId: string;
  attachmentIds: readonly string[];
  /** The user's message. It is imported only if it is itself a confirmation. */
  text: string;
  /** The conversation's cards. An unapplied one for the same booking is replaced. */
  earlierProposals: readonly Proposal[];
  signal?: AbortSignal;
}

export interface BookingImportResult {
  sentences: ReplySentence[];
  /** Every card of the import, the trip's own dates first. */
  proposalInputs: ProposalInput[];
  replacedProposalIds: string[];
  /** What the message asks for besides the import; empty if nothing. */
  requestText: string;
}

interface SourceFile extends MediaFile {
  id: string | null;
}

function isComplete({ type, start, confirmationCode, isCancelled }: ResolvedBooking): boolean {
  return Boolean(isCancelled || (confirmationCode && (start.time || type === 'lodging')));
}

@Injectable()
export class BookingImportService {
  private readonly logger = new Logger(BookingImportService.name);
  private readonly userQueue = new KeyedQueue();

  constructor(
    @Inject(BOOKING_READER) private readonly reader: BookingReader,
    private readonly mediaService: MediaService,
    private readonly resolver: BookingResolver,
    private readonly unpackPool: UnpackPool,
  ) {}

  /** Returns undefined for a message that has no attachment and is not itself a confirmation. */
  async importBookings(request: BookingImportRequest): Promise<BookingImportResult | undefined> {
    try {
      return await this.userQueue.runTask(request.userId, () => this.runImport(request));
    } catch (error) {
      throw request.signal?.aborted
        ? new ApiException('guide_unavailable', 'The import was cancelled or timed out')
        : error;
    }
  }

  private async runImport(request: BookingImportRequest): Promise<BookingImportResult | undefined> {
    request.signal?.throwIfAborted();
    const plan = getTripPlan(request.state);
    const bookings: ResolvedBooking[] = [];
    const outcomes: FileOutcome[] = [];
    const files = await this.listFiles(request, plan);
    if (files.length === 0) {
      return undefined;
    }
    for (const { id, bytes, fileName } of files) {
      const { confirmations, problems, notices } = await this.unpackPool.unpackFile(
        bytes,
        plan,
        request.signal,
      );
      const results = await Promise.all(
        confirmations.map((confirmation) =>
          this.readConfirmation(confirmation, plan, id, request.signal),
        ),
      );
      bookings.push(...results.flat());
      const sources = confirmations.flatMap((confirmation) => confirmation.sources);
      outcomes.push({
        fileName,
        problems,
        notices,
        hasBookings: results.flat().length > 0,
        hasOcrTimedOut: sources.some((source) => source.hasOcrTimedOut),
      });
    }
    const result = buildProposalInputs(mergeBookings(bookings), plan, request.earlierProposals);
    return {
      sentences: listReplySentences(result, outcomes, plan),
      proposalInputs: result.proposalInputs,
      replacedProposalIds: [...result.replacedProposalIds, ...result.withdrawnProposalIds],
      requestText: files.some(({ id }) => id === null) ? '' : extractRequest(request.text),
    };
  }

  private async listFiles(
    { state, userId, attachmentIds, text }: BookingImportRequest,
    trip: TripPlan,
  ): Promise<SourceFile[]> {
    const attachments = await Promise.all(
      [...new Set(attachmentIds)].map(async (id) => ({
        id,
        ...(await this.mediaService.readAttachment(state, userId, id)),
      })),
    );
    return isPastedTable(text) || isConfirmationText(text, trip)
      ? [...attachments, { id: null, bytes: Buffer.from(text), fileName: '' }]
      : attachments;
  }

  /** Asks the reader only for what the structured data leaves open. If it fails, the local reading is used. */
  private async readConfirmation(
    { bookings, sources }: Confirmation,
    trip: TripPlan,
    fileId: string | null,
    signal: AbortSignal | undefined,
  ): Promise<ResolvedBooking[]> {
    const structuredLegs = await this.resolveLegs(bookings, trip, fileId);
    if (sources.length === 0 || (structuredLegs.length > 0 && structuredLegs.every(isComplete))) {
      return structuredLegs;
    }
    const readBookings = await this.reader
      .readBookings({ sources, signal })
      .catch(async (error) => {
        signal?.throwIfAborted();
        const localBookings = await readBookingsLocally({ sources });
        if (structuredLegs.length === 0 && localBookings.length === 0) {
          throw new ApiException('guide_unavailable', 'The booking reader failed', error);
        }
        this.logger.error('booking reader failed', error);
        return localBookings;
      });
    const readLegs = await this.resolveLegs(
      checkAgainstSources(readBookings, sources),
      trip,
      fileId,
    );
    return supplementBookings(structuredLegs, readLegs);
  }

  private async resolveLegs(
    bookings: readonly ExtractedBooking[],
    trip: TripPlan,
    fileId: string | null,
  ): Promise<ResolvedBooking[]> {
    return mergeBookings(await this.resolver.resolveBookings(bookings, trip, fileId));
  }
}
