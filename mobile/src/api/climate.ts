import type { Climate, Coordinates, MonthlyClimate } from '@daybyday/core';
import type { AxiosInstance } from 'axios';

/** Returns the averages from January to December, or none if the area has no data. */
export async function fetchMonthlyClimates(
  apiClient: AxiosInstance,
  { lat, lng }: Coordinates,
): Promise<MonthlyClimate[]> {
  const response = await apiClient.get<{ climate: Climate | null }>('/climate', {
    params: { lat, lng },
  });
  return response.data.climate?.months ?? [];
}
