import { type Coordinates, type MonthlyClimate, type TripPlan } from '@daybyday/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchMonthlyClimates } from '../api/climate';
import { useAppServices } from '../context/AppServicesContext';
import { putDeviceValue, type DeviceValueKind } from '../database/device-values';
import { useDeviceValues } from './useDeviceValues';
import { useUserData } from './session-hooks';

interface GridCell extends Coordinates {
  id: string;
}

const MONTHLY_CLIMATES: DeviceValueKind<MonthlyClimate[]> = { name: 'monthlyClimates' };
/** Version 1 stored only the highs, in °C. Nothing writes these any more. */
const VERSION_1_HIGHS: DeviceValueKind<number[]> = { name: 'monthlyHighs' };
/** A cell is about 25 km wide, so that the days in one city share a request. */
const CELLS_PER_DEGREE = 4;

function getGridCell(location: Coordinates): GridCell {
  const lat = Math.round(location.lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const lng = Math.round(location.lng * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  return { id: `${lat},${lng}`, lat, lng };
}

/** Returns, per day index, the value of the day's month in the cell where the day is spent. */
function listDayValues<Value>(
  plan: TripPlan,
  monthsByCellId: ReadonlyMap<string, Value[]> | undefined,
): (Value | undefined)[] {
  return plan.dayLocations.map(({ main }, dayIndex) => {
    const monthIndex = Number(plan.days[dayIndex].date.slice(5, 7)) - 1;
    return main ? monthsByCellId?.get(getGridCell(main).id)?.at(monthIndex) : undefined;
  });
}

/**
 * Returns, per day index, the month's averages where the day is spent, or undefined if it
 * is unknown. Areas are downloaded one at a time and stored on the device, for use offline.
 */
export function useDayClimates(plan: TripPlan): (MonthlyClimate | undefined)[] {
  const { apiClient } = useAppServices();
  const { deviceValues } = useUserData();
  const monthsByCellId = useDeviceValues(plan.id, MONTHLY_CLIMATES);
  const cells = useMemo(
    () => plan.dayLocations.map(({ main }) => main && getGridCell(main)),
    [plan],
  );
  const missingCell = monthsByCellId && cells.find((cell) => cell && !monthsByCellId.has(cell.id));

  async function downloadMonths(cell: GridCell): Promise<MonthlyClimate[]> {
    const months = await fetchMonthlyClimates(apiClient, cell);
    await deviceValues.writeValues(plan.id, [putDeviceValue(MONTHLY_CLIMATES, cell.id, months)]);
    return months;
  }

  useQuery({
    queryKey: ['climate', plan.id, missingCell],
    queryFn: missingCell ? () => downloadMonths(missingCell) : skipToken,
  });

  return listDayValues(plan, monthsByCellId);
}

/** Returns the highs of `useDayClimates`. Those that version 1 stored stand in until it has them. */
export function useAverageHighTemperatures(plan: TripPlan): (number | undefined)[] {
  const version1Highs = listDayValues(plan, useDeviceValues(plan.id, VERSION_1_HIGHS));
  return useDayClimates(plan).map((climate, dayIndex) => climate?.highC ?? version1Highs[dayIndex]);
}
