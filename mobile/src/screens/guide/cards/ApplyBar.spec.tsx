import { buildUpdateEventOps, createId } from '@daybyday/core';
import { buildAddInput } from '@daybyday/core/test/build-proposals';
import { act, screen } from '@testing-library/react-native';
import {
  getCard,
  pressCardButton,
  renderCards,
  sendMessage,
} from '../../../../test/guide/render-guide';
import { setKeyboardVisible } from '../../../../test/keyboard';
import { pressControl } from '../../../../test/render-actions';

const DRAFTS = [
  buildAddInput({ title: 'Walk' }),
  buildAddInput({ title: 'Museum' }, { date: '2027-06-04' }),
  buildAddInput({ title: 'Tour', startTime: '14:00' }),
];

async function applyMuseumCard() {
  const app = await renderCards(DRAFTS);
  await pressCardButton('Museum', 'Approve');
  await pressControl('Apply 1 change');
  const openGuide = () => act(async () => app.navigation.navigate('Guide', { tripId: app.tripId }));
  return { ...app, openGuide };
}

afterEach(() => setKeyboardVisible(false));

it('groups the cards under one heading a day', async () => {
  await renderCards(DRAFTS);

  const texts = screen.getAllByText(/^(Day \d · \w+ \d Jun|Walk|Museum|Tour)$/);

  expect(texts).toHaveLength(5);
  ['Day 1 · Thu 3 Jun', 'Walk', 'Tour', 'Day 2 · Fri 4 Jun', 'Museum'].forEach((text, index) =>
    expect(texts[index]).toHaveTextContent(text),
  );
});

it('changes nothing before Apply', async () => {
  const { listEvents } = await renderCards(DRAFTS);

  await pressControl('Approve all');

  expect(listEvents()).toEqual([]);
});

it('applies the approved cards only', async () => {
  const { listEvents } = await renderCards(DRAFTS);
  await pressCardButton('Walk', 'Approve');
  await pressCardButton('Tour', 'Reject');

  await pressControl('Apply 1 change');

  expect(listEvents()).toMatchObject([{ title: 'Walk' }]);
});

it('keeps an undecided card with its day when a swap is applied', async () => {
  const dayMove = { kind: 'swap', date: '2027-06-03', targetDate: '2027-06-05' } as const;
  const app = await renderCards([DRAFTS[0], { action: 'move', dayMove, reason: 'It will rain.' }]);
  await pressCardButton('Swap Day 1 and Day 3', 'Approve');
  await pressControl('Apply 1 change');
  await act(async () => app.navigation.navigate('Guide', { tripId: app.tripId }));

  await pressCardButton('Walk', 'Approve');
  await pressControl('Apply 1 change');

  expect(app.listEvents()).toMatchObject([{ title: 'Walk', date: '2027-06-05' }]);
});

it('approves the cards of one day', async () => {
  const { listEvents } = await renderCards(DRAFTS);

  await pressControl('Approve Day 1 · Thu 3 Jun');
  await pressControl('Apply 2 changes');

  expect(listEvents()).toMatchObject([{ title: 'Walk' }, { title: 'Tour' }]);
});

it('leaves a rejected card out of Approve all', async () => {
  await renderCards(DRAFTS);
  await pressCardButton('Tour', 'Reject');

  await pressControl('Approve all');

  expect(screen.getByRole('button', { name: 'Apply 2 changes' })).toBeEnabled();
});

it('withdraws every approval on Clear all', async () => {
  await renderCards(DRAFTS);
  await pressControl('Approve all');

  await pressControl('Clear all');

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

it('opens the Itinerary at the changed day, with the Undo bar', async () => {
  const { navigation, getTrip } = await applyMuseumCard();

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Itinerary',
    params: { dayId: getTrip().plan.days[1].id },
  });
  expect(screen.getByText('Applied 1 change')).toBeOnTheScreen();
});

it('confirms Apply with haptic feedback', async () => {
  const { platform } = await applyMuseumCard();

  expect(platform.haptics.feedbackKinds.at(-1)).toBe('success');
});

it('marks an applied card and removes its buttons', async () => {
  const { openGuide } = await applyMuseumCard();

  await openGuide();

  expect(getCard('Museum').getByText('Applied')).toBeOnTheScreen();
  expect(getCard('Museum').queryByRole('button')).toBeNull();
});

it('applies the same cards again after Undo', async () => {
  const { listEvents, openGuide } = await applyMuseumCard();
  await pressControl('Undo');
  expect(listEvents()).toEqual([]);

  await openGuide();
  await pressControl('Apply 1 change');

  expect(listEvents()).toMatchObject([{ title: 'Museum' }]);
});

it('leaves undone cards out when newer cards are applied', async () => {
  const { guide, listEvents, openGuide } = await applyMuseumCard();
  await pressControl('Undo');
  await openGuide();
  guide.queueAnswer(() => ({ proposalInputs: [buildAddInput({ title: 'Beach' })] }));
  await sendMessage();

  await pressCardButton('Beach', 'Approve');
  await pressControl(/^Apply/);

  expect(listEvents()).toMatchObject([{ title: 'Beach' }]);
});

it('reviews and applies cards offline', async () => {
  const { listEvents, setOnline } = await renderCards(DRAFTS);
  await setOnline(false);

  await pressControl('Approve all');
  await pressControl('Apply 3 changes');

  expect(listEvents()).toHaveLength(3);
});

it('keeps decisions over a restart', async () => {
  const { restartApp } = await renderCards(DRAFTS);
  await pressCardButton('Walk', 'Approve');

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Apply 1 change' })).toBeEnabled();
});

it('keeps the cards approved when the commit fails', async () => {
  const { platform } = await renderCards(DRAFTS);
  await pressControl('Approve all');
  platform.database.failNextWrite();

  await pressControl('Apply 3 changes');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply 3 changes' })).toBeEnabled();
});

it('leaves the room above the keyboard to the message', async () => {
  setKeyboardVisible(true);

  await renderCards(DRAFTS);

  expect(screen.queryByRole('button', { name: 'Approve all' })).toBeNull();
});

describe('with alternatives', () => {
  const proposalInputs = ['Ramiro', 'Time Out'].map((title) =>
    buildAddInput({ title }, { isAlternative: true }),
  );

  it('offers no approval of several cards at once', async () => {
    await renderCards(proposalInputs);

    expect(screen.queryByRole('button', { name: /^Approve (all|Day)/ })).toBeNull();
  });

  it('applies only the one that was approved last', async () => {
    const { listEvents } = await renderCards(proposalInputs);

    await pressCardButton('Ramiro', 'Approve');
    await pressCardButton('Time Out', 'Approve');
    await pressControl('Apply 1 change');

    expect(listEvents()).toMatchObject([{ title: 'Time Out' }]);
  });
});

it('keeps an event that a companion edited just before Apply', async () => {
  const eventId = createId();
  const { guide, tripId, listEvents } = await renderCards(
    [{ action: 'remove', eventId, reason: '' }],
    {
      trip: { events: [{ id: eventId, title: 'Zoo' }] },
    },
  );
  await pressCardButton('Zoo', 'Approve');
  guide.backend.commitOps(tripId, (state) =>
    buildUpdateEventOps(state, eventId, { note: 'Tickets bought' }),
  );

  await pressControl('Apply 1 change');

  expect(await screen.findByText('Out of date')).toBeOnTheScreen();
  expect(listEvents()).toMatchObject([{ note: 'Tickets bought' }]);
});
