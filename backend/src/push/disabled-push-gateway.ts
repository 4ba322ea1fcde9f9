import type { PushGateway } from './push-gateway.ts';

/** The product uses no push vendor: reminders are local, and companions' changes come by polling. */
export class DisabledPushGateway implements PushGateway {
  async register(): Promise<void> {}

  async send(): Promise<void> {}
}
