export interface PushToken {
  userId: string;
  deviceToken: string;
}

export interface PushPayload {
  kind: 'member_joined';
  tripId: string;
}

export interface PushGateway {
  register(token: PushToken): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}

/** Injection token of the `PushGateway`. */
export const PUSH_GATEWAY = Symbol('PUSH_GATEWAY');
