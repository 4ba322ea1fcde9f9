import type {
  Coordinates,
  DataCredit,
  GazetteerPlace,
  LocalDate,
  PlaceCategory,
  PlaceImportResponse,
} from '@daybyday/core';
import type { AxiosInstance } from 'axios';

const SEARCH_TIMEOUT_MS = 5_000;
/** Longer than the time that the server gives a file. */
const IMPORT_TIMEOUT_MS = 60_000;

export interface PlaceSearch {
  query: string;
  /** Ranks places close to these coordinates first. */
  near?: Coordinates | null;
  category?: PlaceCategory;
  /** Returns the opening hours of this date's week. */
  date?: LocalDate;
}

export async function searchPlaces(
  apiClient: AxiosInstance,
  { query, near, category, date }: PlaceSearch,
  signal?: AbortSignal,
): Promise<GazetteerPlace[]> {
  const params = { q: query, lat: near?.lat, lng: near?.lng, category, date };
  const response = await apiClient.get<GazetteerPlace[]>('/places', {
    params,
    signal,
    timeout: SEARCH_TIMEOUT_MS,
  });
  return response.data;
}

/** Returns the sources that the server's operator has imported. */
export async function fetchImportCredits(apiClient: AxiosInstance): Promise<DataCredit[]> {
  return (await apiClient.get<DataCredit[]>('/places/credits')).data;
}

/** Reads an uploaded attachment as a list of places. */
export async function requestPlaceImport(
  apiClient: AxiosInstance,
  tripId: string,
  attachmentId: string,
): Promise<PlaceImportResponse> {
  const response = await apiClient.post<PlaceImportResponse>(
    `/trips/${tripId}/place-imports`,
    { attachmentId },
    { timeout: IMPORT_TIMEOUT_MS },
  );
  return response.data;
}
