import { createHash } from 'node:crypto';
import { SCHEMA_VERSION, type TripListEntry, type TripListResponse } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { DATABASE_EPOCH_SQL } from '../database/database-epoch.ts';
import { DatabaseService } from '../database/database.service.ts';

const LIST_SQL = `
  SELECT coalesce(json_strip_nulls(json_agg(entry ORDER BY id)), '[]')::text AS json,
    ${DATABASE_EPOCH_SQL} AS epoch
  FROM (
    SELECT trips.id, trips.version, role, false AS "isRemoved", NULL AS "removalReason"
    FROM trip_members JOIN trips ON trips.id = trip_id
    WHERE user_id = $1 AND status = 'active'
    UNION ALL
    SELECT trip_id, 0, role, true, reason FROM trip_removals WHERE user_id = $1
  ) entry`;

@Injectable()
export class TripsService {
  constructor(private readonly database: DatabaseService) {}

  async listTrips(userId: string, previousCursor?: string): Promise<TripListResponse> {
    const { rows } = await this.database.pool.query<{ json: string; epoch: string }>({
      name: 'list-trips',
      text: LIST_SQL,
      values: [userId],
    });
    const cursor = createHash('sha256').update(rows[0].json).digest('base64url');
    return {
      schemaVersion: SCHEMA_VERSION,
      databaseEpoch: rows[0].epoch,
      cursor,
      trips: cursor === previousCursor ? [] : (JSON.parse(rows[0].json) as TripListEntry[]),
    };
  }
}
