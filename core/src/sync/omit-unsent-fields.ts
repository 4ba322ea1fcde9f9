import { pickValues } from '../change-sets/index.ts';
import type { ChangeSet } from '../schemas/index.ts';

/**
 * Removes the defaults that parsing `payload` added to its create ops. An older app does not send
 * the fields that it does not know, and its restore of a deleted record must not reset them.
 */
export function omitUnsentFields(changeSet: ChangeSet, payload: object): ChangeSet {
  const sentOps = (payload as ChangeSet).ops;
  const ops = changeSet.ops.map((op, index) =>
    op.op === 'create'
      ? { ...op, after: pickValues(op.after ?? {}, Object.keys(sentOps[index].after ?? {})) }
      : op,
  );
  return { ...changeSet, ops };
}
