import type { PushGateway, PushPayload, PushToken } from '@daybyday/backend/push/push-gateway';

/** Records calls and delivers nothing. */
export class RecordingPushGateway implements PushGateway {
  readonly registeredTokens: PushToken[] = [];
  readonly sentMessages: { userId: string; payload: PushPayload }[] = [];

  async register(token: PushToken): Promise<void> {
    this.registeredTokens.push(token);
  }

  async send(userId: string, payload: PushPayload): Promise<void> {
    this.sentMessages.push({ userId, payload });
  }
}
