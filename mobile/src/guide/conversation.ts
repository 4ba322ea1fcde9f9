import type { GuideResponse } from '@daybyday/core';
import { createStore } from 'zustand/vanilla';
import type { IncomingShare } from '../platform/file-services';
import { GuideClient, type GuideClientDependencies } from './guide-client';
import type { UnsentMessage } from './guide-values';
import { isMessageEmpty, MessageComposer, type ComposerDependencies } from './message-composer';

export type GuideTask =
  /** A `message` is the composer's. A `prompt` is written by the app, and leaves the composer alone. */
  | { kind: 'message' | 'prompt'; message: UnsentMessage }
  /** Repeating a step is safe: the server returns the reply that it has already made. */
  | { kind: 'draft'; dayIndex: number }
  /** A later page of an import. It is as safe to repeat. */
  | { kind: 'import'; offset: number };

export type ConversationState =
  | { status: 'idle'; task?: undefined }
  | { status: 'needsConsent' | 'running'; task: GuideTask }
  | { status: 'failed'; task: GuideTask; error: unknown };

export interface ConversationDependencies extends GuideClientDependencies, ComposerDependencies {
  hasConsent: () => boolean;
}

function getNextTask({ nextDayIndex, nextImportOffset }: GuideResponse): GuideTask | undefined {
  if (nextImportOffset) {
    return { kind: 'import', offset: nextImportOffset };
  }
  return nextDayIndex === null ? undefined : { kind: 'draft', dayIndex: nextDayIndex };
}

/** Runs one task at a time for a trip. It outlives the screen, so leaving loses no reply. */
export class Conversation {
  readonly store = createStore<ConversationState>(() => ({ status: 'idle' }));
  readonly composer: MessageComposer;
  readonly client: GuideClient;
  private readonly hasConsent: () => boolean;
  private abortController = new AbortController();

  constructor(tripId: string, dependencies: ConversationDependencies) {
    this.composer = new MessageComposer(tripId, dependencies);
    this.client = new GuideClient(tripId, dependencies);
    this.hasConsent = dependencies.hasConsent;
  }

  sendMessage(): void {
    const message = this.composer.store.getState();
    if (!isMessageEmpty(message)) {
      this.startTask({ kind: 'message', message });
    }
  }

  sendPrompt(text: string): void {
    this.startTask({ kind: 'prompt', message: { text, attachments: [] } });
  }

  /** Attaches `share`, and sends it unless the user was already writing a message. */
  async sendShare(share: IncomingShare): Promise<void> {
    const { composer } = this;
    await composer.restoreMessage();
    const wasEmpty = isMessageEmpty(composer.store.getState());
    await (share.kind === 'text'
      ? composer.attachText(share.text)
      : composer.attachFile(share.file));
    if (wasEmpty) {
      this.sendMessage();
    }
  }

  /** Does nothing while another task is running. A failure is reported in `store`. */
  startTask(task: GuideTask): void {
    if (this.store.getState().status !== 'running') {
      this.abortController = new AbortController();
      this.runTask(task, this.abortController.signal);
    }
  }

  /** Starts the task that failed or needed consent. A message includes the edits made since. */
  retryTask(): void {
    const { status, task } = this.store.getState();
    if (status === 'idle' || status === 'running') {
      return;
    }
    this.cancelTask();
    if (task.kind === 'message') {
      this.sendMessage();
    } else {
      this.startTask(task);
    }
  }

  cancelTask(): void {
    this.abortController.abort();
    this.store.setState({ status: 'idle' }, true);
  }

  private async runTask(task: GuideTask, signal: AbortSignal): Promise<void> {
    const publishState = (state: ConversationState): void => {
      if (!signal.aborted) {
        this.store.setState(state, true);
      }
    };
    if (!this.hasConsent()) {
      publishState({ status: 'needsConsent', task });
      return;
    }
    publishState({ status: 'running', task });
    try {
      const nextTask = getNextTask(await this.requestReply(task, signal));
      if (!nextTask) {
        publishState({ status: 'idle' });
      } else if (!signal.aborted) {
        await this.runTask(nextTask, signal);
      }
    } catch (error) {
      publishState({ status: 'failed', task, error });
    }
  }

  private async requestReply(task: GuideTask, signal: AbortSignal): Promise<GuideResponse> {
    if (task.kind === 'draft') {
      return this.client.requestDraftStep(task.dayIndex, signal);
    }
    if (task.kind === 'import') {
      return this.client.requestImportPage(task.offset, signal);
    }
    const reply = await this.client.sendMessage(task.message, signal);
    if (task.kind === 'message') {
      // The reply is stored, so tidying up must neither delay nor fail the task.
      this.composer.clearMessage(task.message).catch(() => {});
    }
    return reply;
  }
}
