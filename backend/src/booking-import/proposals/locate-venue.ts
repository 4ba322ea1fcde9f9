import { findTripTown, type Coordinates, type GazetteerPlace, type TripPlan } from '@daybyday/core';
import type { PlacesService } from '../../places/places.service.ts';
import type { ExtractedBooking } from '../booking-reader.ts';
import { createComparisonKey } from '../text/normalize-text.ts';
import type { DayArea } from './find-day-area.ts';
import { findAddressTown, findNameTown, findNearbyTown } from './find-town.ts';
import { findVenue } from './find-venue.ts';
import type { ResolvedEndpoint } from './resolved-booking.ts';

/** Further from the town of its address, a venue of the same name is another branch. */
const TOWN_RADIUS_M = 30_000;
/** What a title says before its place, as in "Visit the Louvre" and "Dinner at Ramiro". */
const ACTIVITY_PREFIX =
  /^.*? (?:at|@) (?:the )?|^\W*(?:visit|see|explore|tour|check out)(?: to| of)? (?:the )?/i;

async function findStatedTown(
  places: PlacesService,
  { address = '', townName, isPlanEntry }: ExtractedBooking,
  near: Coordinates | undefined,
): Promise<GazetteerPlace | undefined> {
  // A location such as "Belém" or "Soho" is more often a district than a town far away.
  const findTown = isPlanEntry && !address.includes(',') ? findNearbyTown : findAddressTown;
  return (
    (await findTown(places, address, near)) ??
    (townName ? findAddressTown(places, townName, near) : undefined)
  );
}

/** Searches only where the booking or its day is, because the same name elsewhere is another venue. */
export async function locateVenue(
  places: PlacesService,
  booking: ExtractedBooking,
  plan: TripPlan,
  area: DayArea,
): Promise<ResolvedEndpoint> {
  const { start, type, name, venueName, isPlanEntry } = booking;
  const near = (type === 'lodging' ? area.end : area.main) ?? undefined;
  const statedTown = await findStatedTown(places, booking, near);
  const namedTown =
    statedTown ?? (type === 'lodging' && name ? await findNameTown(places, name, near) : undefined);
  const place = await findVenue(places, {
    type,
    names: [venueName, name, isPlanEntry ? name?.replace(ACTIVITY_PREFIX, '') : undefined],
    centers: statedTown ? [statedTown] : [namedTown, area.end, area.start],
    radiusM: statedTown && TOWN_RADIUS_M,
  });
  return {
    ...start,
    place,
    town: namedTown ?? findTripTown(plan, near) ?? area.town,
    isTownAssumed:
      !statedTown &&
      !(namedTown && createComparisonKey(name) === createComparisonKey(namedTown.name)),
    timezone: place?.timezone ?? (isPlanEntry ? statedTown?.timezone : undefined) ?? start.timezone,
    city: namedTown,
  };
}
