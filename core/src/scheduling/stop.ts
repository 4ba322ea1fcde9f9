import type { PlaceHours } from '../opening-hours/index.ts';
import type { Coordinates, LegOverride } from '../schemas/index.ts';
import type { LocalTime } from '../time/index.ts';

export interface StartLimits {
  earliestStart?: LocalTime;
  latestStart?: LocalTime;
}

export const DEFAULT_DAY_START = '09:00';

export const MEALS = ['breakfast', 'lunch', 'dinner'] as const;
export type Meal = (typeof MEALS)[number];

export const MEAL_WINDOWS: Record<Meal, Required<StartLimits>> = {
  breakfast: { earliestStart: '07:00', latestStart: '10:00' },
  lunch: { earliestStart: '12:00', latestStart: '14:30' },
  dinner: { earliestStart: '19:00', latestStart: '21:30' },
};

export function findMealWindow(startTime: LocalTime): Required<StartLimits> | undefined {
  return Object.values(MEAL_WINDOWS).find(
    ({ earliestStart, latestStart }) => earliestStart <= startTime && startTime <= latestStart,
  );
}

/** A trip's `Place` and a `GazetteerPlace` both fit. */
export interface StopPlace extends Coordinates, PlaceHours {
  timezone?: string | null;
}

/** A visit to be timed. Its own start limits replace those of its `meal`. */
export interface Stop extends StartLimits {
  /** If the plan has an event with this id, the stop replaces it. */
  id: string;
  durationMin: number;
  /** A stop without a place happens wherever the traveller is. */
  place: StopPlace | null;
  /** For a stop without a place: the region in which it happens, on a day with a long journey. */
  region?: Coordinates;
  meal?: Meal;
  /** The stop that this one must follow, with at most a meal between them. */
  previousStopId?: string;
  legOverrides?: readonly LegOverride[];
  /** The zone of the resulting start time; by default the place's. */
  timezone?: string;
}

export interface DayLimits {
  /** When the traveller leaves the lodging. */
  earliestStart?: LocalTime;
  /** When the traveller is back. At or before `earliestStart`, it is past midnight. */
  latestEnd?: LocalTime;
  /** These replace the morning's and the night's lodging. */
  startLocation?: Coordinates;
  endLocation?: Coordinates;
}
