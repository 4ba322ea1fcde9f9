import type { Coordinates } from '@daybyday/core';
import type { AxiosInstance } from 'axios';

interface ClimateResponse {
  climate: { months: { highC: number }[] } | null;
}

/** Returns the average highs in °C from January to December, or none if the area has no data. */
export async function fetchMonthlyHighs(
  apiClient: AxiosInstance,
  { lat, lng }: Coordinates,
): Promise<number[]> {
  const response = await apiClient.get<ClimateResponse>('/climate', { params: { lat, lng } });
  return response.data.climate?.months.map((month) => month.highC) ?? [];
}
