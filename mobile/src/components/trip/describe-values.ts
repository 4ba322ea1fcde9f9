import {
  findTrip,
  getPaidMoney,
  getParticipant,
  type Conflict,
  type Expense,
  type LegOverride,
  type TripState,
} from '@daybyday/core';
import { dequal } from 'dequal';
import { capitalizeText, formatTimezone, type Formatters } from '../../format';
import { formatDistinctName } from '../../format/describe-participant';

export interface ValueFormatters extends Formatters {
  formatMoney(amountMinor: number, currency: string): string;
}

interface DescriptionContext {
  state: TripState;
  formatters: ValueFormatters;
  recordId: string;
  timezone: string | undefined;
  lostValues: Conflict['lostValues'];
}

/** Each field has a value type of its own, which `Conflict` does not carry. */
type FormatValue = (value: never, context: DescriptionContext) => string | undefined;

function getParticipantName(state: TripState, id: string): string {
  return formatDistinctName(state, getParticipant(state, id));
}

const formatText: FormatValue = (text: string) => `“${text}”`;
const formatYesOrNo: FormatValue = (isTrue: boolean) => (isTrue ? 'yes' : 'no');
const formatPlace: FormatValue = (id: string, { state }) => state.place.get(id)?.name;
const formatMember: FormatValue = (id: string, { state }) => getParticipantName(state, id);
const formatDate: FormatValue = (date: string, { formatters }) => formatters.formatDayAndDate(date);
const formatTimestamp: FormatValue = (timestamp: string, { formatters, timezone }) =>
  formatters.formatInstant(Date.parse(timestamp), timezone);

const formatDay: FormatValue = (id: string, { state, formatters, lostValues }) => {
  const date = lostValues.dayDate ?? state.day.get(id)?.date;
  return typeof date === 'string' ? formatters.formatDayAndDate(date) : undefined;
};

/** Amounts come with the trip's currency of that time, except in a version 1 expense. */
const formatAmount: FormatValue = (amountMinor: number, { state, formatters, lostValues }) => {
  const currency = lostValues.amountCurrency ?? lostValues.currency ?? findTrip(state)?.currency;
  return typeof currency === 'string' ? formatters.formatMoney(amountMinor, currency) : undefined;
};

const formatPaidAmount: FormatValue = (amountMinor: number, { formatters, lostValues }) =>
  formatters.formatMoney(amountMinor, String(lostValues.originalCurrency));

const formatPrice: FormatValue = (priceMinor: number, { formatters, lostValues }) =>
  formatters.formatMoney(priceMinor, String(lostValues.priceCurrency));

const formatSplitWeights: FormatValue = (weights: Expense['splitWeights'], context) => {
  const { state, formatters, recordId, lostValues } = context;
  const expense = state.expense.get(recordId);
  const trip = findTrip(state);
  const formatWeight = (weight: number): string =>
    lostValues.splitMethod === 'exact' && expense && trip
      ? formatters.formatMoney(weight, getPaidMoney(expense, trip.currency).currency)
      : String(weight);
  return weights
    .map(({ id, weight }) => `${getParticipantName(state, id)} ${formatWeight(weight)}`)
    .join(', ');
};

/** The fields that mean something to a user, in the order in which they are shown. */
const FIELDS: Record<string, [label: string, formatValue: FormatValue]> = {
  title: ['Title', formatText],
  name: ['Name', formatText],
  text: ['Text', formatText],
  destination: ['Destination', formatText],
  destinationPlaceId: ['Destination', formatPlace],
  type: ['Type', capitalizeText],
  category: ['Category', capitalizeText],
  dayId: ['Day', formatDay],
  startDate: ['Start', formatDate],
  endDate: ['End', formatDate],
  startTime: ['Start', (time: string, { formatters }) => formatters.formatTime(time)],
  durationMin: [
    'Duration',
    (minutes: number, { formatters }) => formatters.formatDuration(minutes),
  ],
  extraDayCount: ['Extra days', String],
  nightCount: ['Nights', String],
  placeId: ['Place', formatPlace],
  endPlaceId: ['To', formatPlace],
  address: ['Address', formatText],
  lat: ['Pin', (lat: number, { lostValues }) => `${lat}, ${lostValues.lng}`],
  mapUrl: ['Map link', String],
  savedByUser: ['Saved', formatYesOrNo],
  timezone: ['Time zone', formatTimezone],
  startTimezone: ['Time zone', formatTimezone],
  endTimezone: ['Arrival time zone', formatTimezone],
  reminderOffsetMin: [
    'Reminder',
    (minutes: number, { formatters }) => `${formatters.formatDuration(minutes)} before`,
  ],
  legOverrides: [
    'Travel there',
    (overrides: LegOverride[], { formatters }) =>
      overrides
        .map(({ mode, minutes }) => (minutes === null ? mode : formatters.formatDuration(minutes)))
        .join(', '),
  ],
  provider: ['Booked with', formatText],
  confirmationCode: ['Confirmation code', String],
  seat: ['Seat', String],
  serviceNumber: ['Number', String],
  terminal: ['Terminal or platform', String],
  coach: ['Coach', String],
  phone: ['Phone', String],
  priceMinor: ['Price', formatPrice],
  freeCancellationDate: ['Free cancellation until', formatDate],
  checkInTime: ['Check-in', formatTimestamp],
  checkOutTime: ['Check-out', formatTimestamp],
  sourceFileId: ['Read from', (id: string, { state }) => state.attachment.get(id)?.fileName],
  bookedDate: ['Booked for', formatDate],
  travellers: ['Travellers', String],
  pace: ['Pace', capitalizeText],
  travelMode: ['Getting around', capitalizeText],
  interests: ['Interests', (interests: string[]) => interests.join(', ')],
  currency: ['Currency', String],
  budgetLimitMinor: ['Budget', formatAmount],
  amountMinor: ['Amount', formatAmount],
  originalAmountMinor: ['Paid', formatPaidAmount],
  exchangeRate: ['Rate', String],
  paidByMemberId: ['Paid by', formatMember],
  splitMemberIds: [
    'Split between',
    (ids: string[], { state }) => ids.map((id) => getParticipantName(state, id)).join(', '),
  ],
  splitMethod: ['Split', capitalizeText],
  splitWeights: ['Shares', formatSplitWeights],
  claimedByMemberId: ['Taken over by', formatMember],
  isRemoved: ['Removed', formatYesOrNo],
  checked: ['Packed', formatYesOrNo],
  isDone: ['Done', formatYesOrNo],
  dueDate: ['Due', formatDate],
  assigneeMemberId: ['Assigned to', formatMember],
  coverPhotoId: ['Cover', () => 'another photo'],
  fileName: ['File', formatText],
  caption: ['Caption', formatText],
  description: ['Description', formatText],
  note: ['Note', formatText],
};

function isEmptyValue(value: unknown): boolean {
  return value === null || value === '' || dequal(value, []);
}

/** A booking's times are on the wall clock of its event. */
function findTimezone(state: TripState, id: string): string | undefined {
  const event = state.event.get(state.booking.get(id)?.eventId ?? '');
  return event?.startTimezone ?? findTrip(state)?.timezone;
}

/** Returns a line such as `Start: 15:00` for each of `lostValues` that differs from `keptValues`. */
export function describeLostValues(
  { id, lostValues, keptValues }: Pick<Conflict, 'id' | 'lostValues' | 'keptValues'>,
  state: TripState,
  formatters: ValueFormatters,
): string[] {
  const context = {
    state,
    formatters,
    lostValues,
    recordId: id,
    timezone: findTimezone(state, id),
  };
  return Object.entries(FIELDS).flatMap(([name, [label, formatValue]]) => {
    const value = lostValues[name];
    if (value === undefined || dequal(value, keptValues?.[name])) {
      return [];
    }
    if (isEmptyValue(value)) {
      return keptValues ? `${label}: none` : [];
    }
    return `${label}: ${formatValue(value as never, context) ?? 'unknown'}`;
  });
}
