import {
  getParticipant,
  getRecordLabel,
  isSettlement,
  isWithdrawal,
  pickValues,
  type Entity,
  type RecordByEntity,
  type HistoryChange,
  type HistoryChangeKind,
  type TripState,
} from '@daybyday/core';
import { describeLostValues, type ValueFormatters } from '../../components/trip/describe-values';
import { joinDetails } from '../../format';
import { formatDistinctName } from '../../format/describe-participant';
import { describeRecord } from '../../format/describe-record';
import { ROLE_NOUNS } from '../people/member-text';

interface ChangeContext<E extends Entity> extends HistoryChange {
  record: RecordByEntity[E];
  state: TripState;
  /** The record's name, for use inside a sentence. */
  name: string;
  isAddition: boolean;
  /** Whether the change is an edit of no field but these. */
  editsOnly: (...fieldNames: (keyof RecordByEntity[E])[]) => boolean;
}

/** Returns undefined where the general verb fits. */
type DescribeChange<E extends Entity> = (context: ChangeContext<E>) => string | undefined;

const VERBS: Record<HistoryChangeKind, string> = {
  created: 'Added',
  edited: 'Changed',
  reordered: 'Moved',
  deleted: 'Deleted',
  restored: 'Restored',
};

/** The values that tell an added or deleted record from another with its name. */
const SUMMARY_FIELDS = [
  'dayId',
  'startTime',
  'amountMinor',
  'amountCurrency',
  'paidByMemberId',
  'dueDate',
  'assigneeMemberId',
];

const ENTITY_WORDING: { [E in Entity]?: DescribeChange<E> } = {
  trip({ isAddition, editsOnly }) {
    if (editsOnly('startDate', 'endDate')) {
      return "Changed the trip's dates";
    }
    return isAddition ? 'Created the trip' : undefined;
  },
  tripMember({ kind, isAddition, record, authorId }) {
    if (isAddition) {
      return 'Joined the trip';
    }
    const isAuthor = record.userId === authorId;
    if (kind === 'edited') {
      const roleNoun = record.role === 'owner' ? 'the owner' : ROLE_NOUNS[record.role];
      return isAuthor ? `Became ${roleNoun}` : `Made ${record.displayName} ${roleNoun}`;
    }
    return isAuthor ? 'Left the trip' : `Removed ${record.displayName}`;
  },
  day({ kind }) {
    if (kind === 'reordered') {
      return 'Rearranged the days';
    }
    // Its number now belongs to another day.
    return kind === 'deleted' ? 'Removed a day' : undefined;
  },
  event({ kind, record, state, name, editsOnly }) {
    if (kind === 'reordered') {
      return `Reordered ${describeRecord(getRecordLabel(state, 'day', record.dayId))}`;
    }
    return editsOnly('dayId', 'startTime') ? `Moved ${name}` : undefined;
  },
  place({ kind, name, isAddition }) {
    if (isAddition) {
      return `Saved ${name}`;
    }
    return kind === 'deleted' ? `Removed ${name} from saved places` : undefined;
  },
  placeVote({ isAddition, record, state }) {
    const placeName = describeRecord(getRecordLabel(state, 'place', record.placeId));
    return `${isAddition ? 'Voted' : 'Took back a vote'} for ${placeName}`;
  },
  packingItem({ kind, record, name, isAddition, editsOnly }) {
    if (editsOnly('checked')) {
      return `${record.checked ? 'Packed' : 'Unpacked'} ${name}`;
    }
    if (kind === 'deleted') {
      return `Removed ${name} from the packing list`;
    }
    return isAddition ? `Added ${name} to the packing list` : undefined;
  },
  // An expense often has the name of its event.
  expense: ({ kind, record, name }) =>
    record.note && !isSettlement(record) ? `${VERBS[kind]} the expense ${name}` : undefined,
  attachment({ record, state, name, editsOnly }) {
    const eventName = describeRecord(getRecordLabel(state, 'event', record.eventId ?? ''));
    return editsOnly('eventId') ? `Attached ${name} to ${eventName}` : undefined;
  },
  todo: ({ kind, record, name, editsOnly }) =>
    editsOnly('isDone')
      ? `${record.isDone ? 'Ticked off' : 'Reopened'} ${name}`
      : `${VERBS[kind]} the to-do ${name}`,
  namedTraveller({ kind, record, state, name, editsOnly }) {
    const member = state.tripMember.get(record.claimedByMemberId ?? '');
    if (member && editsOnly('claimedByMemberId')) {
      return `Matched ${name} to ${member.displayName}`;
    }
    return record.name ? `${VERBS[kind]} the traveller ${name}` : undefined;
  },
  issueDismissal: ({ kind }) =>
    `${kind === 'deleted' ? 'Brought back' : 'Dismissed'} a Trip check issue`,
  todoDismissal: ({ kind }) =>
    `${kind === 'deleted' ? 'Brought back' : 'Dismissed'} a suggested to-do`,
};

/** Returns the name of the changed record, for use inside a sentence. */
export function describeChangedRecord(state: TripState, { entity, record }: HistoryChange): string {
  const expense = entity === 'expense' ? state.expense.get(record.id) : undefined;
  return expense && isSettlement(expense)
    ? `a payment to ${formatDistinctName(state, getParticipant(state, expense.splitMemberIds[0]))}`
    : describeRecord(getRecordLabel(state, entity, record.id));
}

/** Returns a sentence without a subject, such as `Moved “Tram 28”`. */
export function describeRecordChange(state: TripState, change: HistoryChange): string {
  const { kind, entity, fieldNames } = change;
  const name = isWithdrawal(change)
    ? describeRecord({ entity, name: '' })
    : describeChangedRecord(state, change);
  const describeChange = ENTITY_WORDING[entity] as DescribeChange<Entity> | undefined;
  const sentence = describeChange?.({
    ...change,
    state,
    name,
    isAddition: kind === 'created' || kind === 'restored',
    editsOnly: (...names: string[]) =>
      kind === 'edited' && fieldNames.every((fieldName) => names.includes(fieldName)),
  });
  return sentence ?? `${VERBS[kind]} ${name}`;
}

/** An addition leaves out the values that were edited since, perhaps by someone else. */
function listShownFields({ kind, entity, record, fieldNames }: HistoryChange): string[] {
  if (kind === 'edited' || kind === 'reordered') {
    return fieldNames;
  }
  if (kind === 'deleted') {
    return SUMMARY_FIELDS;
  }
  const summaryFields = entity === 'comment' ? ['text'] : SUMMARY_FIELDS;
  return summaryFields.filter((name) => !(name in record.fieldUpdatedAt));
}

/** "Day: Fri 4 Jun · Start: 15:00". */
export function describeChangedValues(
  state: TripState,
  change: HistoryChange,
  formatters: ValueFormatters,
): string {
  const { kind, record } = change;
  const values = { id: record.id, lostValues: pickValues(record, listShownFields(change)) };
  const filledLines = describeLostValues({ ...values, keptValues: null }, state, formatters);
  // An edit also writes the empty fields of its merge units, so "none" shows only if nothing else does.
  return filledLines.length === 0 && kind === 'edited'
    ? joinDetails(...describeLostValues({ ...values, keptValues: {} }, state, formatters))
    : joinDetails(...filledLines);
}
