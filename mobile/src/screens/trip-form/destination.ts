import { isSameRegion, type GazetteerPlace, type Trip } from '@daybyday/core';
import { listSearchWords } from '../../format';
import type { TripFormValues } from './trip-form-schema';

/** Below this, a town may share its name with the region that the user means. */
const MIN_UNAMBIGUOUS_POPULARITY = 40;
const MIN_POPULARITY_MARGIN = 20;

/** Marks, in the query cache, a text for which the user has just declined the suggested city. */
export function getDeclinedQueryKey(destination: string): string[] {
  return ['declinedDestination', destination];
}

export function formatCity({ name, address }: GazetteerPlace): string {
  return address === '' ? name : `${name}, ${address}`;
}

export function getDestinationFields(
  city: GazetteerPlace,
): Pick<Trip, 'destination' | 'destinationLat' | 'destinationLng'> {
  return { destination: formatCity(city), destinationLat: city.lat, destinationLng: city.lng };
}

/** Returns the form values that follow from choosing `city` as the destination. */
export function getCityValues(
  city: GazetteerPlace,
  isTimezoneChosen = false,
): Partial<TripFormValues> {
  return {
    ...getDestinationFields(city),
    destinationPlace: city,
    ...(!isTimezoneChosen && { timezone: city.timezone }),
    ...(city.currency !== null && { currency: city.currency }),
  };
}

/** Tells whether `text` is the city's name, alone or with words of its address. */
function isNameOfCity(text: string, city: GazetteerPlace): boolean {
  const typedWords = listSearchWords(text);
  const cityWords = listSearchWords(formatCity(city));
  return (
    listSearchWords(city.name).every((word) => typedWords.includes(word)) &&
    typedWords.every((word) => cityWords.includes(word))
  );
}

/** Tells whether `text` names `city`, and `city` is far better known than any namesake. */
export function isUnambiguousMatch(
  text: string,
  city: GazetteerPlace,
  otherCities: GazetteerPlace[],
): boolean {
  const sameNameCities = otherCities.filter(
    (other) => isNameOfCity(text, other) && !isSameRegion(city, other),
  );
  return (
    isNameOfCity(text, city) &&
    city.popularity >= MIN_UNAMBIGUOUS_POPULARITY &&
    sameNameCities.every(({ popularity }) => city.popularity - popularity >= MIN_POPULARITY_MARGIN)
  );
}
