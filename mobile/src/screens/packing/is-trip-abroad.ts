import { listPlanEvents, type TripPlan } from '@daybyday/core';
import { rawTimeZones } from '@vvo/tzdb';

function findCountryCode(timezone: string): string | undefined {
  const zone =
    rawTimeZones.find(({ name }) => name === timezone) ??
    rawTimeZones.find(({ group }) => group.includes(timezone));
  return zone?.countryCode;
}

/** Whether any zone of the trip belongs to another country than `homeTimezone`. */
export function isTripAbroad(plan: TripPlan, homeTimezone: string): boolean {
  const timezones = new Set([
    plan.timezone,
    ...plan.days.flatMap(({ destination }) => destination?.timezone ?? []),
    ...listPlanEvents(plan).flatMap(({ startZone, endZone }) => [startZone, endZone]),
  ]);
  const homeCountryCode = findCountryCode(homeTimezone);
  return Array.from(timezones).some((timezone) => findCountryCode(timezone) !== homeCountryCode);
}
