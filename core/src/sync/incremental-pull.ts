export const MAX_INCREMENTAL_VERSION_GAP = 100;

/**
 * Whether the records written after `storedVersion` bring a copy of a trip up to date. If not, the
 * server may have been restored from a backup, and the copy may hold records that it has lost. This
 * is the rule of the server's cache and of a version 1 app, neither of which knows `databaseEpoch`.
 */
export function canPullIncrementally(storedVersion: number, serverVersion: number): boolean {
  const versionGap = serverVersion - storedVersion;
  return versionGap >= 0 && versionGap <= MAX_INCREMENTAL_VERSION_GAP;
}
