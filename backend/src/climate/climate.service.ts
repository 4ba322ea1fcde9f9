import type { Climate, Coordinates } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { and, between, lte, sql } from 'drizzle-orm';
import { DatabaseService } from '../database/database.service.ts';
import { buildDistanceSql, METERS_PER_DEGREE } from '../places/storage/geography.ts';
import { climateNormals } from '../places/storage/climate.table.ts';

const MAX_DISTANCE_M = 150_000;
/** Makes an imported entry win over the bundled entry for the same city. */
const BUNDLED_PENALTY_M = 10_000;

@Injectable()
export class ClimateService {
  constructor(private readonly database: DatabaseService) {}

  /** Returns the averages of the nearest city within 150 km. */
  async findClimate(point: Coordinates): Promise<Climate | null> {
    const latRadius = MAX_DISTANCE_M / METERS_PER_DEGREE;
    const distance = buildDistanceSql(point);
    const [climate] = await this.database.orm
      .select({ name: climateNormals.name, months: climateNormals.months })
      .from(climateNormals)
      .where(
        and(
          between(climateNormals.lat, point.lat - latRadius, point.lat + latRadius),
          lte(distance, MAX_DISTANCE_M),
        ),
      )
      .orderBy(sql`${distance} + ${climateNormals.isBundled}::int * ${BUNDLED_PENALTY_M}`)
      .limit(1);
    return climate ?? null;
  }
}
