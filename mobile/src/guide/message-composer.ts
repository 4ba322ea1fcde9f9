import {
  getByteLength,
  createId,
  MAX_ATTACHMENTS_PER_MESSAGE,
  MAX_GUIDE_MESSAGE_LENGTH,
} from '@daybyday/core';
import { createStore } from 'zustand/vanilla';
import { UserFacingError } from '../api/errors';
import { assertFileSize } from '../api/media';
import { putDeviceValue, type DeviceValueStore } from '../database/device-values';
import type { FileService, LocalFile } from '../platform/file-services';
import { getTripDirectory } from '../database/user-files';
import { coalesceRuns } from '../timing/coalesce-runs';
import { UNSENT_MESSAGES, type UnsentAttachment, type UnsentMessage } from './guide-values';

export interface ComposerDependencies {
  userId: string;
  deviceValues: DeviceValueStore;
  files: FileService;
}

export const EMPTY_MESSAGE: UnsentMessage = { text: '', attachments: [] };

/** A keyboard inserts at most a word or a phrase at once, so a longer insertion is a paste. */
const MIN_PASTE_LENGTH = 100;

/** A paste adds many characters at once, or replaces the message from its start to its end. */
function isPaste(previousText: string, text: string): boolean {
  const isReplaced =
    !text.startsWith(previousText.slice(0, MIN_PASTE_LENGTH)) &&
    !text.endsWith(previousText.slice(-MIN_PASTE_LENGTH));
  return isReplaced || text.length - previousText.length >= MIN_PASTE_LENGTH;
}

/** Returns all of `text` if the insertion is at neither end, so that no part of it is left out. */
function getInsertedText(previousText: string, text: string): string {
  if (text.startsWith(previousText)) {
    return text.slice(previousText.length);
  }
  return text.endsWith(previousText) ? text.slice(0, -previousText.length) : text;
}

export function isMessageEmpty({ text, attachments }: UnsentMessage): boolean {
  return text.trim() === '' && attachments.length === 0;
}

/** The message that the user is writing. It stays stored until the guide has answered it. */
export class MessageComposer {
  readonly store = createStore<UnsentMessage>(() => EMPTY_MESSAGE);
  private readonly tripId: string;
  private readonly dependencies: ComposerDependencies;
  private readonly saveMessage: () => Promise<void>;
  private restoration: Promise<void> | undefined;

  constructor(tripId: string, dependencies: ComposerDependencies) {
    this.tripId = tripId;
    this.dependencies = dependencies;
    this.saveMessage = coalesceRuns(() => {
      const write = putDeviceValue(UNSENT_MESSAGES, tripId, this.store.getState());
      return dependencies.deviceValues.writeValues(tripId, [write]);
    });
  }

  /** Reads the stored message into `store` on the first call. */
  restoreMessage(): Promise<void> {
    this.restoration ??= this.dependencies.deviceValues
      .loadValues(this.tripId, UNSENT_MESSAGES)
      .then((messages) => this.store.setState(messages.get(this.tripId) ?? {}));
    return this.restoration;
  }

  /** Past `MAX_GUIDE_MESSAGE_LENGTH`, typing is ignored and a paste becomes an attachment. */
  async changeText(text: string): Promise<void> {
    const previousText = this.store.getState().text;
    if (text.length <= MAX_GUIDE_MESSAGE_LENGTH) {
      await this.updateMessage({ text });
    } else if (isPaste(previousText, text)) {
      await this.attachText(getInsertedText(previousText, text));
    }
  }

  attachText(text: string): Promise<void> {
    const file = { name: 'Pasted text.txt', mime: 'text/plain', sizeBytes: getByteLength(text) };
    return this.addAttachment(file, (path) =>
      this.dependencies.files.writeTextToStorage(text, path),
    );
  }

  attachFile(file: LocalFile): Promise<void> {
    return this.addAttachment(file, (path) =>
      this.dependencies.files.copyToStorage(file.uri, path),
    );
  }

  async removeAttachment({ id, relativePath }: UnsentAttachment): Promise<void> {
    const attachments = this.store.getState().attachments.filter((other) => other.id !== id);
    await this.updateMessage({ attachments });
    await this.dependencies.files.deletePath(relativePath);
  }

  /** Keeps a file that was shared to the app while `sentMessage` was waiting for its reply. */
  async clearMessage(sentMessage: UnsentMessage): Promise<void> {
    await Promise.all([
      this.updateMessage({ text: '' }),
      ...sentMessage.attachments.map((attachment) => this.removeAttachment(attachment)),
    ]);
  }

  private async addAttachment(
    file: Omit<LocalFile, 'uri'>,
    writeFile: (relativePath: string) => Promise<void>,
  ): Promise<void> {
    assertFileSize(file);
    await this.restoreMessage();
    if (this.store.getState().attachments.length >= MAX_ATTACHMENTS_PER_MESSAGE) {
      throw new UserFacingError(
        `A message takes up to ${MAX_ATTACHMENTS_PER_MESSAGE} attachments. Send these first.`,
      );
    }
    const id = createId();
    const relativePath = `${getTripDirectory(this.dependencies.userId, this.tripId)}/guide/${id}`;
    await writeFile(relativePath);
    const attachment = { id, fileName: file.name, mime: file.mime, relativePath };
    await this.updateMessage({ attachments: [...this.store.getState().attachments, attachment] });
  }

  private updateMessage(changes: Partial<UnsentMessage>): Promise<void> {
    this.store.setState(changes);
    return this.saveMessage();
  }
}
