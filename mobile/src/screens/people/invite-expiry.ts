import { MS_PER_DAY, type TripLink } from '@daybyday/core';

/** Returns the time until an invite link expires, rounded to whole days. */
export function countRemainingDays({ expiresAt }: TripLink, now: number): number {
  return expiresAt === null ? Infinity : Math.round((Date.parse(expiresAt) - now) / MS_PER_DAY);
}
