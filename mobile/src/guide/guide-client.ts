import type { GuideResponse } from '@daybyday/core';
import type { AxiosInstance } from 'axios';
import { listGuideReplies, requestGuideReply, type GuideQuestion } from '../api/guide';
import type { MediaApi } from '../api/media';
import { putDeviceValue, type DeviceValueStore } from '../database/device-values';
import type { TripStore } from '../database/trip-store';
import type { MediaFiles } from '../media/media-files';
import type { FileService } from '../platform/file-services';
import type { SyncEngine } from '../sync/sync-engine';
import {
  CARD_DECISIONS,
  GUIDE_REPLIES,
  type UnsentAttachment,
  type UnsentMessage,
} from './guide-values';
import { buildTurns, summarizeDecisions, type ChatTurn } from './turns';

export interface GuideClientDependencies {
  apiClient: AxiosInstance;
  mediaApi: MediaApi;
  mediaFiles: MediaFiles;
  files: FileService;
  sync: SyncEngine;
  trips: TripStore;
  deviceValues: DeviceValueStore;
}

/** Makes the guide requests of one trip, and stores each reply on the device. */
export class GuideClient {
  private readonly tripId: string;
  private readonly dependencies: GuideClientDependencies;

  constructor(tripId: string, dependencies: GuideClientDependencies) {
    this.tripId = tripId;
    this.dependencies = dependencies;
  }

  async sendMessage(
    { text, attachments }: UnsentMessage,
    signal: AbortSignal,
  ): Promise<GuideResponse> {
    const { tripId, dependencies } = this;
    if (attachments.length > 0) {
      // The server refuses an upload to a trip that it has not received yet.
      await dependencies.sync.syncTrip(tripId);
    }
    for (const attachment of attachments) {
      if (!signal.aborted) {
        await dependencies.mediaApi.uploadMedia('attachments', { tripId, ...attachment });
      }
    }
    const attachmentIds = attachments.map(({ id }) => id);
    const reply = await this.requestReply({ text, attachmentIds }, signal);
    await this.keepSourceFiles(attachments, reply);
    return reply;
  }

  requestDraftStep(draftFromDayIndex: number, signal: AbortSignal): Promise<GuideResponse> {
    return this.requestReply({ draftFromDayIndex }, signal);
  }

  requestImportPage(importOffset: number, signal: AbortSignal): Promise<GuideResponse> {
    return this.requestReply({ importOffset }, signal);
  }

  /** Returns the server's replies, oldest first, and stores those that the device lacks. */
  async fetchHistory(signal: AbortSignal): Promise<GuideResponse[]> {
    const { apiClient, deviceValues } = this.dependencies;
    const replies = await listGuideReplies(apiClient, this.tripId, signal);
    const storedReplies = await deviceValues.loadValues(this.tripId, GUIDE_REPLIES);
    const newReplies = replies.filter(({ message }) => !storedReplies.has(message.id));
    if (newReplies.length > 0) {
      await this.storeReplies(newReplies);
    }
    return replies;
  }

  /** Syncs first, because the guide reads the server's copy of the trip. */
  private async requestReply(question: GuideQuestion, signal: AbortSignal): Promise<GuideResponse> {
    const { apiClient, sync } = this.dependencies;
    await sync.syncTrip(this.tripId);
    const decisions = summarizeDecisions(await this.loadTurns());
    const reply = await requestGuideReply(
      apiClient,
      this.tripId,
      { ...question, ...decisions },
      signal,
    );
    await this.storeReplies([reply]);
    return reply;
  }

  private async loadTurns(): Promise<ChatTurn[]> {
    const { deviceValues, trips } = this.dependencies;
    return buildTurns({
      replies: await deviceValues.loadValues(this.tripId, GUIDE_REPLIES),
      decisions: await deviceValues.loadValues(this.tripId, CARD_DECISIONS),
      appliedChangeSetIds: (await trips.loadTrip(this.tripId))?.appliedChangeSetIds ?? new Set(),
    });
  }

  /** Lets a booking's file become a ticket offline. A file that fails to copy is downloaded later. */
  private async keepSourceFiles(
    attachments: readonly UnsentAttachment[],
    { proposals }: GuideResponse,
  ): Promise<void> {
    const { files, mediaFiles } = this.dependencies;
    const sourceFileIds = proposals.map(({ payload }) => payload.booking?.sourceFileId);
    await Promise.allSettled(
      attachments
        .filter(({ id }) => sourceFileIds.includes(id))
        .map(({ id, relativePath }) =>
          mediaFiles.copyFile(files.getFileUri(relativePath), { tripId: this.tripId, id }),
        ),
    );
  }

  private storeReplies(replies: GuideResponse[]): Promise<void> {
    const writes = replies.map((reply) => putDeviceValue(GUIDE_REPLIES, reply.message.id, reply));
    return this.dependencies.deviceValues.writeValues(this.tripId, writes);
  }
}
