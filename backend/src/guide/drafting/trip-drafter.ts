import { setTimeout } from 'node:timers/promises';
import {
  AIRPORT_BUFFER_MINUTES,
  computeStraightDistanceM,
  getTripPlan,
  isBlockingEvent,
  shiftTime,
  UNKNOWN_TRANSFER_MINUTES,
  type Destination,
  type DraftDay,
  type LocalTime,
  type ProposalInput,
  type TripState,
  type WallClock,
} from '@daybyday/core';
import { CITY_RADIUS_KM, computeNearestKm, rankByValue } from '../planning/candidate.ts';
import type { Area } from './area.ts';
import type { CandidatePool, Stopover } from './candidate-pool.ts';
import { DayDrafter } from './day-drafter.ts';
import { formatDistricts } from './day-title.ts';
import type { DestinationLookup } from './destination-lookup.ts';
import { canSpareDay, draftDayTrip } from './draft-day-trip.ts';
import { createStatedArrival, draftStayDay, findArrival } from './draft-stay-day.ts';
import { draftTravelDay } from './draft-travel-day.ts';
import type { GatewayTransfers } from './gateway-transfers.ts';
import type { PlanningConstraints } from './planning-constraints.ts';

/** A quick day has no pause of its own, and many of them in a row would block other requests. */
const PAUSE_BETWEEN_DAYS_MS = 1;
const MIN_FULL_DAYS_AT_BASE = 2;
const MAX_DAY_TRIP_MINUTES = 150;
const MAX_PASSED_DETOUR_FACTOR = 1.25;

export interface DraftedDay extends DraftDay {
  dayIndex: number;
  proposalInputs: ProposalInput[];
}

export interface DraftContext {
  /** Per day index, where the day ends; null while the traveller is at home. */
  stopovers: (Stopover | null)[];
  constraints: PlanningConstraints;
  pool: CandidatePool;
  lookup: DestinationLookup;
  gateways: GatewayTransfers;
  /** Null unless the trip is under way. */
  now: WallClock | null;
}

function isSameStopover(first: Stopover | null | undefined, second: Stopover): boolean {
  if (first?.destination || second.destination) {
    return first?.destination === second.destination;
  }
  return Boolean(first && computeNearestKm(first.center, [second.center]) <= CITY_RADIUS_KM);
}

/** Plans the days of a trip in order, each on the trip as the days before it leave it. */
export class TripDrafter {
  private readonly dayTripIds = new Set<string>();

  constructor(
    private state: TripState,
    private readonly context: DraftContext,
  ) {}

  async draftDays(firstIndex: number, lastIndex: number): Promise<DraftedDay[]> {
    const { stopovers, pool, now } = this.context;
    const draftedDays: DraftedDay[] = [];
    for (const { index, date, destination } of getTripPlan(this.state).days.slice(
      firstIndex,
      lastIndex + 1,
    )) {
      const stopover = stopovers[index];
      if (stopover && date >= (now?.date ?? date)) {
        await setTimeout(PAUSE_BETWEEN_DAYS_MS);
        const drafter = new DayDrafter(this.state, index, pool);
        const title = await this.draftDay(drafter, stopover, lastIndex);
        const proposalInputs = drafter.proposalInputs.toSorted((first, second) =>
          (first.event?.startTime ?? '').localeCompare(second.event?.startTime ?? ''),
        );
        const destinationName = destination?.name ?? stopover.destination?.place.name ?? '';
        draftedDays.push({ dayIndex: index, date, title, destinationName, proposalInputs });
        this.state = drafter.state;
      }
    }
    return draftedDays;
  }

  /** Returns the day's title. */
  private async draftDay(
    drafter: DayDrafter,
    stopover: Stopover,
    lastIndex: number,
  ): Promise<string> {
    const { stopovers, pool, constraints, gateways, now } = this.context;
    const { day, dayIndex } = drafter;
    const area = await pool.getArea(stopover, day, this.countStayDays(dayIndex, 1));
    const previousStopover = stopovers[dayIndex - 1];
    if (previousStopover && !isSameStopover(previousStopover, stopover)) {
      return draftTravelDay(drafter, {
        from: await pool.getArea(previousStopover, day, 1),
        to: area,
        passedAreas: await this.listPassedAreas(drafter, previousStopover, stopover),
        isShortStay: dayIndex > 1 && this.countStayDays(dayIndex - 1, -1) === 1,
      });
    }
    let transferTime: LocalTime | undefined;
    if (area.destination) {
      await gateways.addArrivalTransfer(drafter, area.destination);
      transferTime = await gateways.addDepartureTransfer(drafter, area.destination);
    }
    const statedTime = dayIndex === 0 ? constraints.arrivalTime : null;
    const arrival =
      findArrival(drafter, area) ?? (statedTime ? createStatedArrival(statedTime) : undefined);
    const departureTime = dayIndex === stopovers.length - 1 ? constraints.departureTime : null;
    const earliestStart = now?.date === day.date ? now.time : undefined;
    const isFreeDay =
      !arrival && !departureTime && !earliestStart && !day.events.some(isBlockingEvent);
    const dayTripName = isFreeDay && (await this.tryDayTrip(drafter, area, lastIndex));
    if (dayTripName) {
      return `Day trip to ${dayTripName}`;
    }
    if (area.candidates.length > 0) {
      const latestEnd = departureTime
        ? shiftTime(departureTime, -AIRPORT_BUFFER_MINUTES.before - UNKNOWN_TRANSFER_MINUTES)
        : undefined;
      await draftStayDay(drafter, area, arrival, {
        earliestStart,
        latestEnd: transferTime ?? latestEnd,
      });
    }
    return formatDistricts(drafter.sights);
  }

  /** Counts the days at the stopover of `dayIndex`, from it on (`step` 1) or up to it (`step` −1). */
  private countStayDays(dayIndex: number, step: 1 | -1): number {
    const { stopovers } = this.context;
    const stopover = stopovers[dayIndex];
    let dayCount = 0;
    while (stopover && isSameStopover(stopovers[dayIndex + dayCount * step], stopover)) {
      dayCount++;
    }
    return dayCount;
  }

  private isUnvisited({ id }: Destination): boolean {
    return (
      !this.dayTripIds.has(id) &&
      !this.context.stopovers.some((stopover) => stopover?.destination?.id === id)
    );
  }

  /** A day trip that the traveller asked for comes first. Others take every second day of a long stay. */
  private async tryDayTrip(
    drafter: DayDrafter,
    area: Area,
    lastIndex: number,
  ): Promise<string | undefined> {
    const { pool, lookup, stopovers } = this.context;
    const { destination } = area;
    const { dayIndex } = drafter;
    const spareDayNumber =
      this.countStayDays(dayIndex, -1) -
      1 -
      Math.max(MIN_FULL_DAYS_AT_BASE, destination?.minNightCount ?? 0);
    const isSpareDay = spareDayNumber % 2 === 1 && dayIndex < stopovers.length - 1;
    const isRequested = ({ id }: Destination): boolean =>
      (dayIndex > 0 || lastIndex === 0) &&
      pool.wishes.mustSees.some(({ place }) => place?.destinationId === id);
    const isNear = ({ id }: Destination): boolean =>
      (destination?.connections.find(({ toDestinationId }) => toDestinationId === id)?.minutes ??
        Infinity) <= MAX_DAY_TRIP_MINUTES;
    const options = (destination?.dayTrips ?? []).filter(
      (option) =>
        this.isUnvisited(option) && (isRequested(option) || (isSpareDay && isNear(option))),
    );
    for (const option of rankByValue(options, (other) => Number(isRequested(other)))) {
      const target = await lookup.findById(option.id);
      const targetArea = await pool.getArea(
        { destination: target, center: option.place },
        drafter.day,
        1,
      );
      const isWorthDay = isRequested(option) || canSpareDay(area, targetArea);
      if (isWorthDay && (await draftDayTrip(drafter, area, targetArea))) {
        this.dayTripIds.add(option.id);
        return option.place.name;
      }
    }
    return undefined;
  }

  private async listPassedAreas(
    { day, plan }: DayDrafter,
    from: Stopover,
    to: Stopover,
  ): Promise<Area[]> {
    const { pool, lookup } = this.context;
    const midpoint = {
      lat: (from.center.lat + to.center.lat) / 2,
      lng: (from.center.lng + to.center.lng) / 2,
    };
    const maxDistanceM =
      computeStraightDistanceM(from.center, to.center) * MAX_PASSED_DETOUR_FACTOR;
    const areas: Area[] = [];
    for (const nearby of plan.travelMode === 'car'
      ? await lookup.service.findNearestDestinations(midpoint)
      : []) {
      const distanceM =
        computeStraightDistanceM(from.center, nearby.place) +
        computeStraightDistanceM(nearby.place, to.center);
      if (this.isUnvisited(nearby) && distanceM <= maxDistanceM) {
        areas.push(
          await pool.getArea(
            { destination: await lookup.findById(nearby.id), center: nearby.place },
            day,
            1,
          ),
        );
      }
    }
    return areas;
  }
}
