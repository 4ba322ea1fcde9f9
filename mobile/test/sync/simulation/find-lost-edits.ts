import {
  applyDefaults,
  getDeclaration,
  getParentReference,
  getRecordLabel,
  listDifferentFields,
  type Op,
  type ProcessedChangeSet,
  type TripState,
} from '@daybyday/core';
import { dequal } from 'dequal/lite';
import type { SyncNotice } from '../../../src/sync/notice-types';
import { isVisibleRecord } from './declared-edits';

/** An edit that a phone reported as saved. */
export interface SavedChangeSet {
  id: string;
  authorId: string;
  ops: readonly Op[];
  /** The phone's state at the commit. */
  state: TripState;
  /** What the author saw: for a form, the state when it opened. */
  seenState: TripState;
}

export interface SimulationHistory {
  savedChangeSets: SavedChangeSet[];
  /** The ids of the edits that a phone reported as undone. */
  requestedUndoIds: Set<string>;
  /** The notices that a user acted on, or that are on their phones at the end. */
  notices: (SyncNotice & { readerId: string })[];
  /** In the order of arrival. */
  serverLog: readonly ProcessedChangeSet[];
  finalState: TripState;
}

interface WrittenValue {
  op: Op;
  fieldName: string;
  authorId: string;
}

/** Leaves out the values that the user did not choose: defaults, derived and repeated ones. */
function listWrittenValues({ state, authorId }: SavedChangeSet, op: Op): WrittenValue[] {
  const { derivedFields = [], parent } = getDeclaration(op.entity);
  const values = op.after ?? {};
  const filledFields = listDifferentFields(applyDefaults(op.entity, {}), values);
  return listDifferentFields(state[op.entity].get(op.id) ?? {}, values)
    .filter((name) => op.op === 'update' || filledFields.includes(name))
    .filter((name) => !derivedFields.includes(name) && name !== parent?.idField)
    .map((fieldName) => ({ op, fieldName, authorId }));
}

/** A new part merges into the one that its parent has, whose id may differ. */
function isSameRecord(target: Pick<Op, 'entity' | 'id'>, op: Op) {
  const isNewPart = op.op === 'create' && getDeclaration(op.entity).parent?.relation === 'part';
  return target.entity === op.entity && (target.id === op.id || isNewPart);
}

/** An event whose day was removed may be on another day of the same date. */
function hasValue(state: TripState, values: Op['after'], { op, fieldName }: WrittenValue) {
  const date = values?.dayDate ?? state.day.get(values?.dayId)?.date;
  const hasChosenDate = fieldName === 'dayId' && op.dayDate && date === op.dayDate;
  return hasChosenDate || dequal(values?.[fieldName], op.after?.[fieldName]);
}

function isValueVisible(state: TripState, value: WrittenValue) {
  const { entity } = value.op;
  return [...state[entity].values()].some(
    (record) =>
      isSameRecord({ entity, id: record.id }, value.op) &&
      isVisibleRecord(state, entity, record) &&
      hasValue(state, record, value),
  );
}

function writesValue({ ops, state }: SavedChangeSet, value: WrittenValue) {
  return ops.some((op) => isSameRecord(op, value.op) && hasValue(state, op.after, value));
}

/** Whether `laterSet` replaced or deleted the value after its author had seen or typed it. */
function isReplacedBy(laterSet: SavedChangeSet, value: WrittenValue) {
  const { authorId, state, seenState } = laterSet;
  const { entity, id } = value.op;
  const isKnown =
    isValueVisible(seenState, value) ||
    (authorId === value.authorId && hasValue(state, state[entity].get(id), value));
  const parent = getParentReference(entity, state[entity].get(id) ?? value.op.after ?? {});
  const isReplacement = (op: Op) =>
    isSameRecord(op, value.op)
      ? !op.after || value.fieldName in op.after
      : op.op === 'delete' && op.entity === parent?.entity && op.id === parent.id;
  return isKnown && laterSet.ops.some(isReplacement);
}

/** An event that is still on its day is lost too if that day has another date. */
function isOnChosenDate(state: TripState, { op, fieldName }: WrittenValue) {
  const isEventDay = op.entity === 'event' && op.dayDate && fieldName === 'dayId';
  return !isEventDay || state.day.get(state.event.get(op.id)?.dayId)?.date === op.dayDate;
}

/** Whether `laterSet` shifted the event's whole day after its author had seen the event on it. */
function isShiftedBy({ ops, state }: SavedChangeSet, value: WrittenValue) {
  const dayId = state.event.get(value.op.id)?.dayId;
  return (
    value.fieldName === 'dayId' &&
    isValueVisible(state, value) &&
    ops.some(({ id, after }) => id === dayId && after?.date)
  );
}

/** An expense keeps its date when its day moves or is removed, so the merge gives it another day. */
function isExpenseOfMovedDay(
  { savedChangeSets }: SimulationHistory,
  { op, fieldName }: WrittenValue,
) {
  const isMove = ({ id, after }: Op) => id === op.after?.dayId && (!after || after.date);
  return (
    op.entity === 'expense' &&
    fieldName === 'dayId' &&
    savedChangeSets.some(({ ops }) => ops.some((dayOp) => dayOp.op !== 'create' && isMove(dayOp)))
  );
}

/** Only a restore reports a day's own date, which then stands for the events on that day. */
function isDayDateReported({ notices }: SimulationHistory, { op, fieldName }: WrittenValue) {
  return (
    fieldName === 'dayId' &&
    notices.some(
      (notice) =>
        notice.kind === 'conflict' &&
        notice.conflict.entity === 'day' &&
        notice.conflict.lostValues?.date === op.dayDate,
    )
  );
}

/** A notice shows the current value of a deleted record too, beside "Use my version". */
function isReplacedFromNotice(
  { notices }: SimulationHistory,
  laterSet: SavedChangeSet,
  value: WrittenValue,
) {
  const { op, fieldName } = value;
  const isValueIn = (values: Op['before']) => dequal(values?.[fieldName], op.after?.[fieldName]);
  const wasShown = notices.some(
    (notice) =>
      notice.kind === 'conflict' &&
      notice.readerId === laterSet.authorId &&
      notice.conflict.id === op.id &&
      isValueIn(notice.conflict.keptValues),
  );
  const recordOps = laterSet.ops.filter(({ id }) => id === op.id);
  return (
    wasShown && recordOps[0]?.op === 'create' && recordOps.some(({ before }) => isValueIn(before))
  );
}

/** If several users wrote the same value, one of them must have been told. */
function isReportedToAuthor(history: SimulationHistory, value: WrittenValue) {
  const authorIds = history.savedChangeSets
    .filter((savedSet) => writesValue(savedSet, value))
    .map(({ authorId }) => authorId);
  return history.notices.some(
    (notice) =>
      notice.kind === 'conflict' &&
      notice.conflict.loser === 'submitted' &&
      authorIds.includes(notice.readerId) &&
      isSameRecord(notice.conflict, value.op) &&
      hasValue(history.finalState, notice.conflict.lostValues, value),
  );
}

/**
 * A deleted record may return by a later create or by the undo of a concurrent delete, and a place
 * returns while anything uses it.
 */
function isDeleteAccountedFor(history: SimulationHistory, op: Op, laterSets: SavedChangeSet[]) {
  const record = history.finalState[op.entity].get(op.id);
  const hasOp = (sets: SavedChangeSet[], opType: Op['op']) =>
    sets.some(({ ops }) => ops.some((otherOp) => otherOp.id === op.id && otherOp.op === opType));
  return (
    !record ||
    !isVisibleRecord(history.finalState, op.entity, record) ||
    op.entity === 'place' ||
    hasOp(laterSets, 'create') ||
    hasOp(
      history.savedChangeSets.filter(({ id }) => history.requestedUndoIds.has(id)),
      'delete',
    )
  );
}

/** A removed day returns if a date change loses, and the notice for that shows the trip's dates. */
function isDateChangeReported(history: SimulationHistory, savedSet: SavedChangeSet) {
  return savedSet.ops
    .filter(({ entity }) => entity === 'trip')
    .flatMap((op) => listWrittenValues(savedSet, op))
    .filter(({ fieldName }) => ['startDate', 'endDate'].includes(fieldName))
    .some((value) => isReportedToAuthor(history, value));
}

/** After a restore, a notice names the record or the set of a deletion that was not repeated. */
function isDeleteReported({ notices }: SimulationHistory, { id, state }: SavedChangeSet, op: Op) {
  const { entity, name } = getRecordLabel(state, op.entity, op.id);
  return notices
    .flatMap((notice) => (notice.kind === 'conflict' ? [] : notice.edits))
    .some(
      ({ changeSetId, description: { code, label } }) =>
        changeSetId === id ||
        (code === 'record_deleted' && label.entity === entity && label.name === name),
    );
}

function listLostParts(
  history: SimulationHistory,
  savedSet: SavedChangeSet,
  effectiveSets: SavedChangeSet[],
) {
  const listSetsAfter = (isMatch: (candidate: SavedChangeSet) => boolean) =>
    effectiveSets.slice(effectiveSets.findIndex(isMatch) + 1);
  const isAccountedFor = (value: WrittenValue) =>
    (isValueVisible(history.finalState, value) && isOnChosenDate(history.finalState, value)) ||
    isReportedToAuthor(history, value) ||
    isDayDateReported(history, value) ||
    isExpenseOfMovedDay(history, value) ||
    listSetsAfter((candidate) => writesValue(candidate, value)).some(
      (laterSet) =>
        isReplacedBy(laterSet, value) ||
        isShiftedBy(laterSet, value) ||
        isReplacedFromNotice(history, laterSet, value),
    );

  return savedSet.ops.flatMap((op) => {
    const opName = `${op.op} ${op.entity} ${op.id}`;
    if (op.op === 'delete') {
      const laterSets = listSetsAfter((candidate) => candidate === savedSet);
      const isReported =
        op.entity === 'day' &&
        [savedSet, ...laterSets].some((candidate) => isDateChangeReported(history, candidate));
      return isReported ||
        isDeleteReported(history, savedSet, op) ||
        isDeleteAccountedFor(history, op, laterSets)
        ? []
        : opName;
    }
    return listWrittenValues(savedSet, op)
      .filter((value) => !isAccountedFor(value))
      .map(({ fieldName }) => `${opName}: ${fieldName} = ${op.after?.[fieldName]}`);
  });
}

/**
 * Describes each saved value that is not in the final trip, although nobody undid it or replaced
 * it on purpose, and its own author was not told about it.
 */
export function findLostEdits(history: SimulationHistory): string[] {
  const appliedSets = history.serverLog.filter(({ status }) => status === 'applied');
  const undoneIds = new Set(appliedSets.map(({ changeSet }) => changeSet?.undoneChangeSetId));
  const effectiveSets = appliedSets
    .filter(({ id }) => !undoneIds.has(id))
    .flatMap(({ id }) => history.savedChangeSets.filter((savedSet) => savedSet.id === id));
  const refusedIds = history.notices
    .flatMap((notice) => (notice.kind === 'conflict' ? [] : notice.edits))
    .map((edit) => edit.changeSetId);

  return history.savedChangeSets.flatMap((savedSet) => {
    const { id } = savedSet;
    if (!effectiveSets.includes(savedSet)) {
      return history.requestedUndoIds.has(id) || refusedIds.includes(id) ? [] : `change set ${id}`;
    }
    return listLostParts(history, savedSet, effectiveSets);
  });
}
