import type { TripState } from '@daybyday/core';
import { fetchServerExport } from '../../api/users';
import { useShowToast } from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { usePlatform } from '../../context/PlatformContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSettings } from '../../hooks/useSettings';
import { useUser } from '../../hooks/useUser';
import { useUserData } from '../../hooks/useUserData';
import { listExportedTrips } from './export-trips';

/** Returns a function that offers all of the user's data to the share sheet as one JSON file. */
export function useExportData(): () => Promise<void> {
  const { files, shares } = usePlatform();
  const { apiClient } = useAppServices();
  const { trips } = useUserData();
  const { areRemindersEnabled, defaultReminderOffsetMin } = useSettings();
  const user = useUser();
  const isOnline = useIsOnline();
  const showToast = useShowToast();

  async function loadLocalStates(): Promise<TripState[]> {
    const states: TripState[] = [];
    for (const { id } of trips.store.getState().summaries) {
      const trip = await trips.loadTrip(id);
      if (trip) {
        states.push(trip.state);
      }
    }
    return states;
  }

  return async () => {
    const serverExport = isOnline ? await fetchServerExport(apiClient).catch(() => null) : null;
    const data = {
      exportedAt: new Date().toISOString(),
      includesServerData: serverExport !== null,
      user,
      settings: { areRemindersEnabled, defaultReminderOffsetMin },
      trips: listExportedTrips(await loadLocalStates(), serverExport?.trips ?? []),
      guideMessages: serverExport?.guideMessages ?? [],
    };
    const fileName = `day-by-day-trip-${data.exportedAt.slice(0, 10)}.json`;
    await shares.shareFile(
      await files.writeCacheFile(fileName, JSON.stringify(data, null, 2), 'application/json'),
    );
    if (!serverExport) {
      showToast({ message: "Exported what is on this phone. The server couldn't be reached." });
    }
  };
}
