import { buildCreateOp, createId, EMPTY_TRIP_STATE, listLiveRecords } from '@daybyday/core';
import type { TestUser } from '../../support/test-server.ts';
import { buildChangeSet, pullState, pushChangeSets } from '../../support/test-trips.ts';

export function buildItemEdit(tripId: string, text: string) {
  const op = buildCreateOp(EMPTY_TRIP_STATE, 'packingItem', createId(), { text });
  return buildChangeSet(tripId, [op]);
}

export function pushItem(user: TestUser, tripId: string, text: string) {
  return pushChangeSets(user, [buildItemEdit(tripId, text)]);
}

/** Returns the text of each packing item, in alphabetical order. */
export async function pullItemTexts(user: TestUser, tripId: string) {
  const { packingItem } = await pullState(user, tripId);
  return listLiveRecords(packingItem)
    .map(({ text }) => text)
    .sort();
}
