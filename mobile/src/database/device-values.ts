import { ChangeSetRejection } from '@daybyday/core';
import { createStore } from 'zustand/vanilla';
import type { SqlStatement } from '../platform/storage-services';
import { serializeWithinLimit } from './json-size';
import type { ReplicaStore } from './replica-store';
import type { UserDatabase } from './user-database';

/** Names one kind of JSON value that belongs to a trip and never leaves the device. */
export interface DeviceValueKind<Value> {
  name: string;
  /** Never set. It ties the kind to its value type. */
  valueType?: Value;
}

export interface DeviceWrite {
  kindName: string;
  id: string;
  /** Undefined removes the value. */
  value: unknown;
}

export interface TripDeviceValue<Value> {
  tripId: string;
  id: string;
  value: Value;
}

type ValuesByKindName = Partial<Record<string, ReadonlyMap<string, unknown>>>;
/** The loaded values by trip id, kind name and id. */
type DeviceValuesState = Partial<Record<string, ValuesByKindName>>;

export function putDeviceValue<Value>(
  kind: DeviceValueKind<Value>,
  id: string,
  value: NoInfer<Value>,
): DeviceWrite {
  return { kindName: kind.name, id, value };
}

export function removeDeviceValue(kind: DeviceValueKind<unknown>, id: string): DeviceWrite {
  return { kindName: kind.name, id, value: undefined };
}

/** Returns undefined until the values are loaded. */
export function selectDeviceValues<Value>(
  state: DeviceValuesState,
  tripId: string,
  kind: DeviceValueKind<Value>,
): ReadonlyMap<string, Value> | undefined {
  return state[tripId]?.[kind.name] as ReadonlyMap<string, Value> | undefined;
}

export function buildDeviceWriteStatement(tripId: string, write: DeviceWrite): SqlStatement {
  const key = [tripId, write.kindName, write.id];
  if (write.value === undefined) {
    return {
      sql: 'DELETE FROM device_values WHERE trip_id = ? AND kind = ? AND id = ?',
      parameters: key,
    };
  }
  return {
    sql: 'INSERT OR REPLACE INTO device_values (trip_id, kind, id, json) VALUES (?, ?, ?, ?)',
    parameters: [...key, serializeWithinLimit(write.value)],
  };
}

function applyWrites(
  values: ReadonlyMap<string, unknown>,
  writes: readonly DeviceWrite[],
): Map<string, unknown> {
  const nextValues = new Map(values);
  for (const { id, value } of writes) {
    if (value === undefined) {
      nextValues.delete(id);
    } else {
      nextValues.set(id, value);
    }
  }
  return nextValues;
}

export class DeviceValueStore {
  readonly store = createStore<DeviceValuesState>(() => ({}));
  private readonly database: UserDatabase;
  private readonly replicas: ReplicaStore;

  constructor(database: UserDatabase, replicas: ReplicaStore) {
    this.database = database;
    this.replicas = replicas;
  }

  /** Returns the trip's values of `kind` by id, and keeps them in `store` from now on. */
  loadValues<Value>(
    tripId: string,
    kind: DeviceValueKind<Value>,
  ): Promise<ReadonlyMap<string, Value>> {
    return this.database.runExclusive(async () => {
      let values = selectDeviceValues(this.store.getState(), tripId, kind);
      if (!values) {
        const rows = await this.database.queryRows<{ id: string; json: string }>(
          'SELECT id, json FROM device_values WHERE trip_id = ? AND kind = ?',
          [tripId, kind.name],
        );
        values = new Map(rows.map(({ id, json }) => [id, JSON.parse(json)]));
        this.publishValues(tripId, kind.name, values);
      }
      return values;
    });
  }

  listValuesOfAllTrips<Value>(kind: DeviceValueKind<Value>): Promise<TripDeviceValue<Value>[]> {
    return this.database.runExclusive(async () => {
      const rows = await this.database.queryRows<{ tripId: string; id: string; json: string }>(
        'SELECT trip_id AS tripId, id, json FROM device_values WHERE kind = ?',
        [kind.name],
      );
      return rows.map(({ tripId, id, json }) => ({ tripId, id, value: JSON.parse(json) }));
    });
  }

  /** Stores all of `writes` or none. Rejects if the trip has left the device. */
  writeValues(tripId: string, writes: readonly DeviceWrite[]): Promise<void> {
    return this.database.runExclusive(async () => {
      if (!this.replicas.findSummary(tripId)) {
        throw new ChangeSetRejection('unknown_trip');
      }
      await this.database.executeBatch(
        writes.map((write) => buildDeviceWriteStatement(tripId, write)),
      );
      this.publishWrites(tripId, writes);
    });
  }

  /** Updates `store` after a batch has stored `writes`. */
  publishWrites(tripId: string, writes: readonly DeviceWrite[]): void {
    for (const name of new Set(writes.map((write) => write.kindName))) {
      const values = selectDeviceValues(this.store.getState(), tripId, { name });
      if (values) {
        const kindWrites = writes.filter((write) => write.kindName === name);
        this.publishValues(tripId, name, applyWrites(values, kindWrites));
      }
    }
  }

  /** Updates `store` after a batch has deleted the trip's rows. */
  unloadTrip(tripId: string): void {
    this.store.setState({ [tripId]: undefined });
  }

  private publishValues(
    tripId: string,
    kindName: string,
    values: ReadonlyMap<string, unknown>,
  ): void {
    this.store.setState((state) => ({ [tripId]: { ...state[tripId], [kindName]: values } }));
  }
}
