import { buildCreateOp, buildDeleteEventOps, createId, listLiveRecords } from '@daybyday/core';
import { CASTLE, NEW_YORK_FLIGHT } from '@daybyday/core/test/places';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { EVENT_ID, renderEvent } from '../../../test/event/render-event';
import { fillField, pressControl } from '../../../test/render-actions';

function buildCommentOps(state) {
  return [buildCreateOp(state, 'comment', createId(), { eventId: EVENT_ID, text: 'Go early' })];
}

afterEach(() => jest.restoreAllMocks());

describe('the event', () => {
  it("shows a flight's departure and arrival, each in its own zone", async () => {
    await renderEvent('EventDetail', NEW_YORK_FLIGHT);

    const texts = screen.getAllByText(/^(\d\d:\d\d|\w+,? \d Jun|.+ time)$/);

    expect(texts.map(({ props }) => props.children.replace(',', ''))).toEqual([
      'Thu 3 Jun',
      '22:00',
      'New York time',
      'Fri 4 Jun',
      '10:00',
      'Lisbon time',
    ]);
  });

  it.each([
    ['Tickets', {}],
    ['Bring a hat', { note: 'Bring a hat' }],
    ['2 nights', { type: 'lodging', nightCount: 2 }],
    ['Any time', { startTime: null }],
    ['No time set', { type: 'lodging', startTime: '15:00' }],
    ['Reminder 30 min before', { startTime: '10:00' }],
    ['Reminder 1 day before', { startTime: '10:00', reminderOffsetMin: 1_440 }],
    [
      'Usually open 09:00–21:00',
      { place: { openingHours: { thu: '09:00-21:00', fri: 'closed' } } },
    ],
  ])('shows "%s"', async (text, event) => {
    await renderEvent('EventDetail', event);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows its own trip check issues and no others', async () => {
    const trip = { events: [{ title: 'Lunch', startTime: '10:30' }] };
    await renderEvent('EventDetail', { startTime: '10:00' }, { trip });

    expect(screen.getByText(/overlaps/)).toBeOnTheScreen();
    expect(screen.queryByText(/Nowhere to stay/)).toBeNull();
  });

  it('shows an edit after the editor closes', async () => {
    await renderEvent('EventDetail');

    await pressControl('Edit');
    await fillField('Title', 'Castle tour');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Castle tour' })).toBeOnTheScreen();
  });

  it.each([
    ['Delete', undefined, 'Trips'],
    ['Cancel', 'Tour', 'EventDetail'],
  ])('asks before it is deleted, and follows the answer %s', async (answer, title, routeName) => {
    const { platform, navigation, getEvent } = await renderEvent('EventDetail');

    platform.dialogs.pressButton(answer);
    await pressControl('Delete event');

    expect(getEvent()?.title).toBe(title);
    expect(navigation.getCurrentRoute().name).toBe(routeName);
  });

  it('offers a viewer no edit control', async () => {
    const booking = { confirmationCode: 'K7Q2XM', bookedDate: '2027-06-04' };
    await renderEvent(
      'EventDetail',
      { place: CASTLE, booking },
      { role: 'viewer', buildOps: buildCommentOps },
    );

    const labels = screen
      .getAllByRole(/button|checkbox/)
      .map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual([
      'Back',
      'Copy confirmation code K7Q2XM',
      'About Castle',
      'Directions to Castle',
      'Report comment',
    ]);
  });
});

describe('the booking', () => {
  it('copies its code', async () => {
    const { platform } = await renderEvent('EventDetail', {
      booking: { confirmationCode: 'K7Q2XM' },
    });

    await pressControl('Copy confirmation code K7Q2XM');

    expect(platform.clipboard.text).toBe('K7Q2XM');
  });

  it('is flagged for another date until the user has rebooked', async () => {
    await renderEvent('EventDetail', { booking: { bookedDate: '2027-06-04' } });
    expect(screen.getByText(/^Booked for Fri,? 4 Jun$/)).toBeOnTheScreen();

    await pressControl("I've rebooked it");

    expect(screen.queryByText(/^Booked for/)).toBeNull();
  });
});

describe('the place', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?daddr=38.713900%2C-9.133500'],
    ['android', 'https://www.google.com/maps/dir/?api=1&destination=38.713900%2C-9.133500'],
  ])('hands directions to the maps app of %s', async (system, url) => {
    const { platform } = await renderEvent('EventDetail', { place: CASTLE });
    jest.replaceProperty(Platform, 'OS', system);

    await pressControl('Directions to Castle');

    expect(platform.device.openedUrls).toEqual([url]);
  });

  it('says so when no app opens the directions', async () => {
    const { platform } = await renderEvent('EventDetail', { place: CASTLE });
    jest.spyOn(platform.device, 'openUrl').mockRejectedValue(new Error('No activity found'));

    await pressControl('Directions to Castle');

    expect(screen.getByText(/^Couldn't open a maps app/)).toBeOnTheScreen();
  });

  it.each([false, true])('toggles savedByUser from %s', async (savedByUser) => {
    const { getEvent } = await renderEvent('EventDetail', { place: { ...CASTLE, savedByUser } });

    await pressControl('Save Castle', 'checkbox');

    expect(getEvent().place.savedByUser).toBe(!savedByUser);
  });
});

describe('a comment', () => {
  it('moves from the field to the thread when sent', async () => {
    await renderEvent('EventDetail');

    await fillField('Comment', 'Go early');
    await pressControl('Send comment');

    expect(screen.getByText('Go early')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  });

  it('can be deleted by its author', async () => {
    const { getTrip } = await renderEvent('EventDetail', {}, { buildOps: buildCommentOps });

    await pressControl('Delete comment');

    expect(listLiveRecords(getTrip().state.comment)).toEqual([]);
  });

  it("shows a companion its author's name and no delete button", async () => {
    await renderEvent('EventDetail', {}, { role: 'editor', buildOps: buildCommentOps });

    expect(screen.getByText('Alex')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Delete comment')).toBeNull();
  });

  it('keeps its unsent text when the event is deleted meanwhile', async () => {
    const { receiveOps } = await renderEvent('EventDetail');
    await fillField('Comment', 'Go early');

    await receiveOps((state) => buildDeleteEventOps(state, EVENT_ID));

    expect(screen.getByText('This event is gone')).toBeOnTheScreen();
    expect(screen.getByText('Go early')).toBeOnTheScreen();
  });
});
