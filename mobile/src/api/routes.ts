import type { CatalogueRoute } from '@daybyday/core';
import type { AxiosInstance } from 'axios';

const ROUTES_TIMEOUT_MS = 5_000;

/** Returns the routes of a country or a region, or those through a destination. */
export async function fetchRoutes(
  apiClient: AxiosInstance,
  placeId: string,
): Promise<CatalogueRoute[]> {
  const config = { params: { placeId }, timeout: ROUTES_TIMEOUT_MS };
  return (await apiClient.get<CatalogueRoute[]>('/routes', config)).data;
}
