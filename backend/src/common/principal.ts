export interface Principal {
  userId: string;
}
