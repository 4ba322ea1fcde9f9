import { upsertRecords, type TripPullResponse, type TripState } from '@daybyday/core';
import { TimeSlicer } from '../common/time-slicer.ts';

export interface VersionedTripState {
  version: number;
  state: TripState;
}

/** Adds the records of a result of `readRecordsAsJson` to `state`. */
export async function applyPullJson(state: TripState, json: string): Promise<VersionedTripState> {
  const slicer = new TimeSlicer();
  const { version, records } = await slicer.runStep(() => JSON.parse(json) as TripPullResponse);
  return { version, state: await slicer.runStep(() => upsertRecords(state, records)) };
}
