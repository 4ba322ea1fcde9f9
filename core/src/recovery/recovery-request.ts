import { z } from 'zod';
import { MAX_OPS_PER_CHANGE_SET } from '../limits.ts';
import { idSchema } from '../schemas/index.ts';

/** The `databaseEpoch` of a database that was never restored. Later ones are a restore's time. */
export const INITIAL_DATABASE_EPOCH = '';

/** `POST /sync/recovery`: a part of a phone's copy of a trip, as it was pulled before a restore. */
export const recoveryRequestSchema = z.object({
  tripId: idSchema,
  /** With `version`, identifies the copy. */
  databaseEpoch: z.union([z.literal(INITIAL_DATABASE_EPOCH), z.iso.datetime({ precision: 3 })]),
  version: z.int32().min(0),
  isLastBatch: z.boolean(),
  /** By entity. Each record is validated on its own, so that one cannot block the others. */
  records: z.record(z.string(), z.array(z.unknown()).max(MAX_OPS_PER_CHANGE_SET)),
});
export type RecoveryRequest = z.infer<typeof recoveryRequestSchema>;

export interface RecoveryResponse {
  /** Whether the backup, or a copy that was offered earlier, already contains this copy. */
  isSuperseded: boolean;
}

/** The latest version of a trip, in an earlier epoch, whose shared records a server contains. */
export interface RecoveredVersion {
  version: number;
  /** The user whose copy had this version; null if it is the backup's. */
  offeredBy: string | null;
  /** The users who have offered a copy of any version, and have since replaced it. */
  recoveredUserIds: string[];
}

/** A repeated request is not superseded by itself. */
export function isCopySuperseded(
  { version }: RecoveryRequest,
  userId: string,
  recovered: RecoveredVersion | undefined,
): boolean {
  if (!recovered) {
    return false;
  }
  return version === recovered.version
    ? recovered.offeredBy !== userId
    : version < recovered.version;
}

/** Returns `recovered` after the last batch of a copy. A viewer's copy adds no records. */
export function addOfferedCopy(
  request: RecoveryRequest,
  { userId, isViewer }: { userId: string; isViewer: boolean },
  recovered: RecoveredVersion = { version: -1, offeredBy: null, recoveredUserIds: [] },
): RecoveredVersion {
  const { version, offeredBy } =
    isViewer || isCopySuperseded(request, userId, recovered)
      ? recovered
      : { version: request.version, offeredBy: userId };
  const recoveredUserIds = Array.from(new Set([...recovered.recoveredUserIds, userId]));
  return { version, offeredBy, recoveredUserIds };
}
