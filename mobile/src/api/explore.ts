import type { Coordinates, LocalDate, TownPlaces } from '@daybyday/core';
import type { AxiosInstance } from 'axios';

/** The places have their hours for the week from `date`, and rules for other dates. */
export async function fetchTownPlaces(
  apiClient: AxiosInstance,
  { lat, lng }: Coordinates,
  date: LocalDate,
  signal: AbortSignal,
): Promise<TownPlaces> {
  return (await apiClient.get<TownPlaces>('/explore', { params: { lat, lng, date }, signal })).data;
}
