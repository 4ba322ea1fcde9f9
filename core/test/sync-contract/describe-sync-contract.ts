import { describe } from 'vitest';
import { defineAccessTests } from './access-contract.ts';
import { defineLostValueTests } from './lost-value-contract.ts';
import { definePersonalItemTests } from './personal-item-contract.ts';
import { defineListTests, definePullTests } from './pull-contract.ts';
import { definePushTests } from './push-contract.ts';
import type { SyncServer } from './sync-server.ts';

/** The behaviour that the phone relies on. The backend and the in-memory server both pass it. */
export function describeSyncContract(server: SyncServer) {
  describe('POST /sync', () => definePushTests(server));
  describe('a value that loses a merge', () => defineLostValueTests(server));
  describe('GET /trips', () => defineListTests(server));
  describe('GET /trips/:id', () => definePullTests(server));
  describe('access to a trip', () => defineAccessTests(server));
  describe('a personal packing item', () => definePersonalItemTests(server));
}
