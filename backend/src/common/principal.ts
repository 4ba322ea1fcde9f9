export interface Principal {
  userId: string;
  sessionId: string;
}
