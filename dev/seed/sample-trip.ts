import {
  addDaysToDate,
  buildCreateOp,
  buildTripPlan,
  convertToWallClock,
  createId,
  getWeekday,
  listLiveRecords,
  WEEKDAYS,
  type FieldsInput,
  type LocalDate,
  type Op,
  type TripState,
} from '@daybyday/core';
import { buildTripOps } from '@daybyday/core/test/build-trip-ops';
import { SAMPLE_EVENTS } from './sample-events.ts';

const PACKING_ITEMS: FieldsInput<'packingItem'>[] = [
  { text: 'Passports', category: 'Documents', checked: true },
  { text: 'Walking shoes', category: 'Clothes', checked: true },
  { text: 'Light jacket', category: 'Clothes' },
  { text: 'Sunscreen', category: 'Toiletries' },
  { text: 'Plug adapter', category: 'Electronics' },
];

const SAVED_PLACE: FieldsInput<'place'> = {
  name: 'Miradouro da Senhora do Monte',
  providerPlaceId: 'place:lisbon:miradouro-da-senhora-do-monte',
  address: 'Graça',
  category: 'viewpoint',
  lat: 38.7191,
  lng: -9.1328,
  savedByUser: true,
};

/** Returns the Thursday of the week after next, so that the trip is always upcoming. */
function getStartDate(): LocalDate {
  const today = convertToWallClock(Date.now(), 'Europe/Lisbon').date;
  return addDaysToDate(today, 14 + WEEKDAYS.indexOf('thu') - WEEKDAYS.indexOf(getWeekday(today)));
}

export function buildSampleTripOps(tripId: string): Op[] {
  return buildTripOps({
    id: tripId,
    title: 'Lisbon long weekend',
    description: 'Late starts, seafood, one sunset spot',
    startDate: getStartDate(),
    travellers: 2,
    interests: ['food', 'history', 'views'],
    budgetLimitMinor: 90_000,
    events: SAMPLE_EVENTS,
  }).ops;
}

/** Returns the packing list, a saved place, and expenses split between the current members. */
export function buildSampleListOps(state: TripState): Op[] {
  const { days } = buildTripPlan(state);
  const splitMemberIds = Array.from(state.tripMember.keys());
  const expenses: FieldsInput<'expense'>[] = [
    {
      note: 'Flights',
      category: 'transport',
      amountMinor: 31_800,
      dayId: days[0].id,
      paidByMemberId: splitMemberIds[0],
    },
    {
      note: 'Casa do Chiado',
      category: 'stay',
      amountMinor: 15_000,
      dayId: days[0].id,
      paidByMemberId: splitMemberIds[1],
    },
    {
      note: 'Castle tickets',
      category: 'tickets',
      amountMinor: 3_000,
      dayId: days[1].id,
      paidByMemberId: splitMemberIds[0],
    },
  ];
  return [
    buildCreateOp(state, 'place', createId(), SAVED_PLACE),
    ...PACKING_ITEMS.map((item) => buildCreateOp(state, 'packingItem', createId(), item)),
    ...expenses.map((expense) =>
      buildCreateOp(state, 'expense', createId(), { ...expense, splitMemberIds }),
    ),
  ];
}

export function buildSampleCommentOps(state: TripState): Op[] {
  return listLiveRecords(state.event)
    .filter((event) => event.type === 'lodging')
    .map((event) =>
      buildCreateOp(state, 'comment', createId(), {
        eventId: event.id,
        text: "They only had Thursday free. I'll ask again about Friday.",
      }),
    );
}
