import { buildUpdateOps, createId, type ProposalInput } from '@daybyday/core';
import { buildAddInput } from '@daybyday/core/test/build-proposals';
import { CATHEDRAL } from '@daybyday/core/test/places';
import { screen } from '@testing-library/react-native';
import { getCard, pressCardButton, renderCards } from '../../../../test/guide/render-guide';
import { pressControl } from '../../../../test/render-actions';

const eventId = createId();
const trip = { events: [{ id: eventId, title: 'Mass', startTime: '08:00', place: CATHEDRAL }] };
const CASTLE_DRAFT = buildAddInput({ title: 'Castle' }, { place: { name: 'Castle' } });
const MOVE_DRAFT: ProposalInput = {
  action: 'move',
  eventId,
  date: '2027-06-04',
  event: { startTime: '14:30' },
  reason: 'Quieter then.',
};

it('shows the action, schedule, distance, hours and reason', async () => {
  await renderCards([CASTLE_DRAFT], { trip });

  const card = getCard('Castle');
  expect(card.getByText('Add')).toBeOnTheScreen();
  expect(card.getByText('Day 1 · 10:00 · 1 h')).toBeOnTheScreen();
  expect(card.getByText('590 m from Cathedral')).toBeOnTheScreen();
  expect(card.getByText('Usually open 09:00–18:00')).toBeOnTheScreen();
  expect(card.getByText('It fits.')).toBeOnTheScreen();
});

it('shows the values before and after a move', async () => {
  await renderCards([MOVE_DRAFT], { trip });

  expect(screen.getByText('Day 1 → Day 2 · 08:00 → 14:30 · 1 h')).toBeOnTheScreen();
});

it('shows a note that an update clears', async () => {
  await renderCards([{ action: 'update', eventId, event: { note: '' }, reason: '' }], {
    trip: { events: [{ id: eventId, note: 'Bring cash' }] },
  });

  expect(screen.getByText('Bring cash → none')).toBeOnTheScreen();
});

it("shows a flight's code, seat and local arrival time", async () => {
  await renderCards([
    buildAddInput(
      { type: 'flight', title: 'Lisbon to Madrid', durationMin: 80 },
      {
        endPlace: { name: 'Madrid airport' },
        booking: { confirmationCode: 'K7Q2XM', seat: '14C' },
      },
    ),
  ]);

  expect(screen.getByText('K7Q2XM')).toBeOnTheScreen();
  expect(screen.getByText('14C')).toBeOnTheScreen();
  expect(screen.getByText('3 Jun, 12:20 · Madrid time')).toBeOnTheScreen();
});

it('shows a warning about the source of a booking', async () => {
  await renderCards([
    buildAddInput({}, { sourceWarnings: [{ code: 'text', text: 'Check the seat' }] }),
  ]);

  expect(screen.getByText('Check the seat')).toBeOnTheScreen();
});

it('drops a warning when the card that causes it is rejected', async () => {
  await renderCards([buildAddInput(), buildAddInput({ title: 'Tour', startTime: '10:30' })]);
  expect(getCard('Walk').getByText(/overlap/i)).toBeOnTheScreen();

  await pressCardButton('Tour', 'Reject');

  expect(screen.queryByText(/overlap/i)).toBeNull();
});

it('withdraws an approval on a second press', async () => {
  await renderCards([buildAddInput()]);
  await pressCardButton('Walk', 'Approve');

  await pressCardButton('Walk', 'Approved');

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

it('makes an approved card stale when its event changes', async () => {
  const { backend, tripId, syncTrips } = await renderCards([MOVE_DRAFT], { trip });
  await pressCardButton('Mass', 'Approve');

  backend.commitOps(tripId, (state) => buildUpdateOps(state, 'event', eventId, { note: 'New' }));
  await syncTrips();

  expect(screen.getByText('Out of date')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^App(ly|rove)/ })).toBeNull();
});

describe('with a place that was not found', () => {
  const proposalInput = buildAddInput(
    { type: 'meal', title: 'Lunch', startTime: '13:00' },
    { date: '2027-06-04', place: { name: 'Tasca do Rio Azul' } },
  );

  it('cannot be approved', async () => {
    await renderCards([proposalInput]);

    expect(screen.getByText('Place not found')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^App(ly|rove)/ })).toBeNull();
  });

  it('names the place', async () => {
    await renderCards([proposalInput]);

    expect(screen.getByText(/Tasca do Rio Azul/)).toBeOnTheScreen();
  });

  it('is in the trip once the user has added it', async () => {
    await renderCards([proposalInput]);

    await pressCardButton('Lunch', 'Add it myself');
    await pressControl('Save');

    expect(getCard('Lunch').getByText('Already in your trip')).toBeOnTheScreen();
  });

  it("keeps a stay's nights when the user adds it", async () => {
    const stay = buildAddInput(
      { type: 'lodging', title: 'Inn', nightCount: 2 },
      { place: { name: 'Casa Azul' } },
    );
    const { getTrip } = await renderCards([stay]);

    await pressCardButton('Inn', 'Add it myself');
    await pressControl('Save');

    expect(getTrip().plan.days[0].events).toMatchObject([{ nightCount: 2 }]);
  });

  it('opens the editor filled in', async () => {
    const { navigation, getTrip } = await renderCards([proposalInput]);

    await pressCardButton('Lunch', 'Add it myself');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EventEditor',
      params: {
        dayId: getTrip().plan.days[1].id,
        prefill: { ...proposalInput.event, placeName: 'Tasca do Rio Azul' },
      },
    });
  });
});
