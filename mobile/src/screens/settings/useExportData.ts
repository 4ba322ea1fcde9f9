import { fetchAccountExport } from '../../api/users';
import { useShowToast } from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../hooks/sync-hooks';
import { useReminderPreferences, useUser, useUserData } from '../../hooks/session-hooks';
import { collectTripData } from './collect-trip-data';
import { createExportFileName } from './export-file-name';

/** Returns a function that offers all of the user's data to the share sheet as one JSON file. */
export function useExportData(): () => Promise<void> {
  const { files, shares } = usePlatform();
  const { apiClient } = useAppServices();
  const { areRemindersEnabled, defaultReminderOffsetMin } = useReminderPreferences();
  const user = useUser();
  const userData = useUserData();
  const isOnline = useIsOnline();
  const showToast = useShowToast();

  return async () => {
    const serverExport = isOnline ? await fetchAccountExport(apiClient).catch(() => null) : null;
    const data = {
      exportedAt: new Date().toISOString(),
      includesServerData: serverExport !== null,
      user,
      settings: { areRemindersEnabled, defaultReminderOffsetMin },
      ...(await collectTripData(userData, serverExport)),
    };
    const fileName = createExportFileName('json');
    const json = JSON.stringify(data, null, 2);
    await shares.shareFile(await files.writeCacheFile(fileName, json, 'application/json'));
    if (!serverExport) {
      showToast({ message: "Exported what is on this phone. The server couldn't be reached." });
    }
  };
}
