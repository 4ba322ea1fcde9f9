import {
  AIRPORT_BUFFER_MINUTES,
  convertTimeToMinutes,
  shiftTime,
  STATION_BUFFER_MINUTES,
  computeStraightDistanceM,
  estimateTravelMinutes,
  formatDuration,
  MINUTES_PER_DAY,
  type Connection,
  type ConnectionMode,
  type DestinationDetails,
  type EventType,
  type GazetteerPlace,
  type LocalDate,
  type LocalTime,
  type ProposalInput,
  type TravelMode,
} from '@daybyday/core';
import type { DayPlanner } from '../planning/day-planner.ts';

const MAX_OVERLAND_DISTANCE_M = 500_000;
const FLIGHT_METERS_PER_MINUTE = 12_500;
const FLIGHT_OVERHEAD_MINUTES = 40;
export const DEPARTURE_STEP_MINUTES = 15;
const MODE_NAMES: Record<ConnectionMode, string> = {
  train: 'Train',
  bus: 'Bus',
  car: 'Drive',
  ferry: 'Ferry',
  flight: 'Flight',
};

/** A journey between two destinations, before it has a date and a time. */
export interface Transfer {
  /** Null if the catalogue has no connection, so that the length is an estimate. */
  mode: ConnectionMode | null;
  minutes: number;
  origin: GazetteerPlace;
  terminus: GazetteerPlace;
  destinationName: string;
}

export function roundUpMinutes(minutes: number): number {
  return Math.ceil(minutes / 5) * 5;
}

function findConnection(
  from: DestinationDetails,
  toId: string,
  travelMode: TravelMode,
): Connection | undefined {
  const connections = from.connections.filter(({ toDestinationId }) => toDestinationId === toId);
  return connections.find(({ mode }) => mode === 'car' && travelMode === 'car') ?? connections[0];
}

/** Returns the catalogue's usual way, else a flight or an overland journey of estimated length. */
export function chooseTransfer(
  from: DestinationDetails,
  to: DestinationDetails,
  travelMode: TravelMode,
): Transfer {
  const ends = { origin: from.place, terminus: to.place, destinationName: to.place.name };
  const connection = findConnection(from, to.id, travelMode);
  const isReplacedByCar =
    travelMode === 'car' && (connection?.mode === 'train' || connection?.mode === 'bus');
  if (connection && !isReplacedByCar) {
    const { mode, minutes, fromTerminal, toTerminal } = connection;
    return {
      ...ends,
      mode,
      minutes,
      origin: fromTerminal ?? from.place,
      terminus: toTerminal ?? to.place,
    };
  }
  const distanceM = computeStraightDistanceM(from.place, to.place);
  const [origin, terminus] = [from.airports.at(0), to.airports.at(0)];
  const needsFlight =
    distanceM > MAX_OVERLAND_DISTANCE_M || [from.kind, to.kind].includes('island');
  if (!connection && needsFlight && origin && terminus && origin.id !== terminus.id) {
    const minutes = FLIGHT_OVERHEAD_MINUTES + Math.round(distanceM / FLIGHT_METERS_PER_MINUTE);
    return { ...ends, mode: 'flight', minutes, origin, terminus };
  }
  const minutes = estimateTravelMinutes(from.place, to.place, travelMode);
  return { ...ends, mode: travelMode === 'car' ? 'car' : null, minutes };
}

export function getBufferMinutes(
  kind: ConnectionMode | EventType | null,
): typeof AIRPORT_BUFFER_MINUTES {
  return kind === 'flight' ? AIRPORT_BUFFER_MINUTES : STATION_BUFFER_MINUTES;
}

/** Returns the last quarter hour at which `transfer` can leave for the planner's first stop. */
export function getLatestDeparture(
  { scheduledStops: [{ stop, startTime }], plan }: DayPlanner,
  { mode, minutes, terminus }: Transfer,
): LocalTime {
  const latestMinute =
    convertTimeToMinutes(startTime) -
    estimateTravelMinutes(terminus, stop.place, plan.travelMode) -
    getBufferMinutes(mode).after -
    roundUpMinutes(minutes);
  return shiftTime('00:00', latestMinute - (latestMinute % DEPARTURE_STEP_MINUTES));
}

/** Returns the first quarter hour at which `transfer` can leave after the planner's last stop. */
export function getEarliestDeparture(
  { scheduledStops, plan }: DayPlanner,
  { mode, origin }: Transfer,
): LocalTime {
  const { stop, startTime } = scheduledStops[scheduledStops.length - 1];
  const lastPlace =
    scheduledStops.findLast((scheduled) => scheduled.stop.place)?.stop.place ?? null;
  const readyMinute =
    convertTimeToMinutes(startTime) +
    stop.durationMin +
    estimateTravelMinutes(lastPlace, origin, plan.travelMode) +
    getBufferMinutes(mode).before;
  return shiftTime(
    '00:00',
    Math.ceil(readyMinute / DEPARTURE_STEP_MINUTES) * DEPARTURE_STEP_MINUTES,
  );
}

export function formatTransferTitle({ mode, destinationName }: Transfer): string {
  return `${mode ? MODE_NAMES[mode] : 'Travel'} to ${destinationName}`;
}

export function buildTransferInput(
  transfer: Transfer,
  date: LocalDate,
  startTime: LocalTime,
): ProposalInput {
  const { mode, origin, terminus } = transfer;
  const minutes = roundUpMinutes(transfer.minutes);
  const advice = mode === 'car' ? 'without stops' : 'but check the timetable for the exact time';
  return {
    action: 'add',
    date,
    event: {
      type: mode === 'flight' ? 'flight' : 'transport',
      title: formatTransferTitle(transfer),
      startTime,
      startTimezone: origin.timezone,
      durationMin: minutes % MINUTES_PER_DAY,
      extraDayCount: Math.floor(minutes / MINUTES_PER_DAY),
    },
    place: { id: origin.id, name: origin.name },
    endPlace: { id: terminus.id, name: terminus.name },
    reason: `Usually about ${formatDuration(minutes)}, ${advice}.`,
  };
}
