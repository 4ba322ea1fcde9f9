import type { Coordinates } from '@daybyday/core';
import type { SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { buildRadiusSql } from '../storage/geography.ts';
import { selectGroupIds } from '../storage/select-group-ids.ts';

export const DEFAULT_LIMIT = 20;
const DEFAULT_RADIUS_M = 50_000;
const STEP_RADII_M = [400, 2_000, 10_000];

interface NearbySelection {
  near: Coordinates;
  conditions: (SQL | undefined)[];
  order: SQL;
  radiusM?: number;
  limit?: number;
}

/** Widens the radius until `limit` places match, so that it reads few rows in a city centre. */
export async function findNearbyGroups(
  orm: NodePgDatabase,
  { near, conditions, order, radiusM = DEFAULT_RADIUS_M, limit = DEFAULT_LIMIT }: NearbySelection,
): Promise<string[]> {
  let groupIds: string[] = [];
  for (const stepRadiusM of [...STEP_RADII_M.filter((step) => step < radiusM), radiusM]) {
    groupIds = await selectGroupIds(
      orm,
      [buildRadiusSql(near, stepRadiusM), ...conditions],
      order,
      limit,
    );
    if (groupIds.length >= limit) {
      break;
    }
  }
  return groupIds;
}
