import { buildUpdateOps, getTripPlan } from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import { screen } from '@testing-library/react-native';
import { EVENT_ID, renderEvent } from '../../../test/event/render-event';
import { fillField, pressControl } from '../../../test/render-actions';

const EVENT_FORM = {
  screenName: 'EventEditor',
  label: 'Title',
  buildOps: (state) => buildUpdateOps(state, 'event', EVENT_ID, { title: 'Theirs' }),
};
const DAY_NOTE_FORM = {
  screenName: 'Itinerary',
  controls: ['Day 1 options', 'Add a note'],
  label: 'Note for the day',
  buildOps: (state) =>
    buildUpdateOps(state, 'day', getTripPlan(state).days[0].id, { note: 'Theirs' }),
};
const TRIP_FORM = {
  screenName: 'EditTrip',
  label: 'Title',
  buildOps: (state) => buildUpdateOps(state, 'trip', getTripPlan(state).id, { title: 'Theirs' }),
};
const LIMIT_FORM = {
  screenName: 'Budget',
  controls: [/limit$/],
  label: 'Limit in EUR',
  buildOps: (state) =>
    buildUpdateOps(state, 'trip', getTripPlan(state).id, { budgetLimitMinor: 100 }),
};
const PLACE_FORM = {
  screenName: 'EventDetail',
  event: { place: { name: 'Casa Azul', lat: 38.71, lng: -9.13 } },
  controls: ['Edit Casa Azul'],
  label: 'Address',
  submitLabel: 'Save place',
  buildOps: (state) =>
    buildUpdateOps(state, 'place', state.event.get(EVENT_ID).placeId, { address: 'Theirs' }),
};
const EDIT_FORMS = [EVENT_FORM, DAY_NOTE_FORM, TRIP_FORM, LIMIT_FORM, PLACE_FORM];

async function typeIntoForm({ screenName, event = {}, controls = [], label }) {
  const app = await renderEvent(screenName, event, { role: 'editor' });
  for (const control of controls) {
    await pressControl(control);
  }
  await fillField(label, '42');
  return app;
}

describe('an open form', () => {
  it.each(EDIT_FORMS)(
    "of $screenName conflicts with a companion's edit that a poll brought",
    async (form) => {
      const { backend, tripId, receiveOps, syncTrips } = await typeIntoForm(form);
      await receiveOps(form.buildOps);

      await pressControl(form.submitLabel ?? 'Save');
      await syncTrips();

      expect([...backend.getState(tripId).lostValue.values()]).toMatchObject([
        { authorId: OWNER.id, winnerId: COMPANION.id },
      ]);
    },
  );

  it.each([
    ...EDIT_FORMS,
    { screenName: 'EventDetail', label: 'Comment', submitLabel: 'Send comment' },
    { screenName: 'Packing', label: 'Add items', submitLabel: 'Add' },
  ])(
    'of $screenName keeps its text after a demotion, and says why it cannot save',
    async (form) => {
      const { backend, tripId, syncTrips } = await typeIntoForm(form);
      backend.server.setMember(tripId, COMPANION, 'viewer');
      await syncTrips();

      if (form !== EVENT_FORM) {
        await pressControl(form.submitLabel ?? 'Save');
      }

      expect(screen.getByDisplayValue('42')).toBeOnTheScreen();
      expect(screen.getByText(/owner to make you an editor/)).toBeOnTheScreen();
    },
  );
});
