import { fireEvent, screen } from '@testing-library/react-native';
import { setKeyboardVisible } from '../../../test/keyboard';
import { fillField, pickDateTime, pressControl } from '../../../test/render-actions';
import { renderApp } from '../../../test/render-app';

const KYOTO = {
  id: 'city:1857910',
  name: 'Kyoto',
  address: 'Japan',
  lat: 35.02,
  lng: 135.75,
  timezone: 'Asia/Tokyo',
  currency: 'JPY',
  popularity: 80,
};
const KYOTO_FIELDS = {
  destination: 'Kyoto, Japan',
  destinationLat: 35.02,
  timezone: 'Asia/Tokyo',
  currency: 'JPY',
};

async function openForm(cities = [KYOTO]) {
  const app = await renderApp({ route: { name: 'NewTrip' } });
  app.backend.addRoute('GET /places', () => cities);
  return {
    ...app,
    getCreatedTrip: () => app.getUserData().trips.store.getState().summaries[0]?.trip,
  };
}

async function startEmptyTrip() {
  await pickDateTime('Start', '2027-06-03');
  await pressControl('Start empty');
}

describe('NewTripScreen', () => {
  it('takes the title, coordinates, zone and currency from a picked city', async () => {
    const { getCreatedTrip } = await openForm();

    await fillField('Destination', 'kyo');
    await pressControl('Kyoto, Japan');
    await startEmptyTrip();

    expect(getCreatedTrip()).toMatchObject({ ...KYOTO_FIELDS, title: 'Kyoto' });
  });

  it('keeps a title that the user wrote', async () => {
    await openForm();

    await fillField('Title', 'Honeymoon');
    await fillField('Destination', 'kyo');
    await pressControl('Kyoto, Japan');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Honeymoon');
  });

  it('resolves a city that was typed but not picked', async () => {
    const { getCreatedTrip } = await openForm();

    await fillField('Destination', ' kyōto japan ');
    await startEmptyTrip();

    expect(getCreatedTrip()).toMatchObject(KYOTO_FIELDS);
  });

  it('asks before it takes a small town that is named like a country', async () => {
    const { platform, getCreatedTrip } = await openForm([
      { ...KYOTO, name: 'Italy', address: 'Texas, United States', popularity: 5 },
    ]);
    platform.dialogs.pressButton('Keep what I typed');

    await fillField('Destination', 'Italy');
    await startEmptyTrip();

    expect(platform.dialogs.requests).toMatchObject([
      { title: 'Did you mean Italy, Texas, United States?' },
    ]);
    expect(getCreatedTrip()).toMatchObject({ destination: 'Italy', destinationLat: null });
  });

  it('asks when two well-known cities have the typed name', async () => {
    const { platform, getCreatedTrip } = await openForm([
      { ...KYOTO, id: '1', name: 'Portland', address: 'Oregon', lng: -122.7, popularity: 70 },
      { ...KYOTO, id: '2', name: 'Portland', address: 'Maine', lng: -70.3, popularity: 55 },
    ]);
    platform.dialogs.pressButton('Use Portland');

    await fillField('Destination', 'Portland');
    await startEmptyTrip();

    expect(platform.dialogs.requests).toHaveLength(1);
    expect(getCreatedTrip().destination).toBe('Portland, Oregon');
  });

  it('keeps a chosen time zone when it resolves the destination', async () => {
    const { getCreatedTrip } = await openForm();

    await fillField('Destination', 'Kyoto');
    await pressControl(/^Time zone/);
    await fillField('Search', 'south korea');
    await pressControl(/Seoul time/, 'radio');
    await startEmptyTrip();

    expect(getCreatedTrip()).toMatchObject({ timezone: 'Asia/Seoul', currency: 'JPY' });
  });

  it("creates a trip offline from free text, in the phone's zone and currency", async () => {
    const { setOnline, getCreatedTrip } = await openForm();
    await setOnline(false);

    await fillField('Destination', 'The Highlands');
    await startEmptyTrip();

    expect(getCreatedTrip()).toMatchObject({
      title: 'The Highlands',
      timezone: 'Europe/Lisbon',
      currency: 'EUR',
    });
  });

  it('saves the dates and preferences', async () => {
    const { getCreatedTrip } = await openForm();

    await fillField('Title', 'Summer');
    await pickDateTime('End', '2027-06-09');
    await pressControl('Increase Travellers');
    await pressControl('Food', 'checkbox');
    await pressControl('Relaxed', 'radio');
    await startEmptyTrip();

    expect(getCreatedTrip()).toMatchObject({
      startDate: '2027-06-03',
      endDate: '2027-06-09',
      travellers: 2,
      interests: ['food'],
      pace: 'relaxed',
    });
  });

  it('opens the guide above the itinerary for a draft', async () => {
    const { navigation, getCreatedTrip } = await openForm();

    await fillField('Destination', 'Kyoto');
    await pickDateTime('Start', '2027-06-03');
    await pressControl('Build with guide');

    const params = { tripId: getCreatedTrip().id };
    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Itinerary', params },
      { name: 'Guide', params },
    ]);
  });

  it('requires a destination for the guide', async () => {
    await openForm();

    await fillField('Title', 'Summer');
    await pickDateTime('Start', '2027-06-03');
    await pressControl('Build with guide');

    expect(screen.getByText("Tell the guide where you're going")).toBeOnTheScreen();
  });

  it('shows an error beside each missing field', async () => {
    await openForm();

    await pressControl('Start empty');

    expect(screen.getByText('Give the trip a title')).toBeOnTheScreen();
    expect(screen.getAllByText('Choose a date')).toHaveLength(2);
  });

  it('points to a missing date from beside the buttons', async () => {
    await openForm();

    await fillField('Title', 'Summer');
    await pressControl('Start empty');

    expect(screen.getByText('Check the marked fields first.')).toBeOnTheScreen();
  });

  it('refuses a trip of 61 days', async () => {
    await openForm();

    await fillField('Title', 'Summer');
    await pickDateTime('Start', '2027-06-01');
    await pickDateTime('End', '2027-07-31');
    await pressControl('Start empty');

    expect(screen.getByText('A trip can last up to 60 days')).toBeOnTheScreen();
  });

  it('keeps the form and says so when saving fails', async () => {
    const { platform } = await openForm();
    await fillField('Title', 'Summer');
    platform.database.failNextWrite();

    await startEmptyTrip();

    expect(screen.getByText(/Couldn't save to this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Summer');
  });

  it.each([
    ['Keep editing', 'NewTrip'],
    ['Discard', 'Trips'],
  ])('asks before leaving with typed text, and "%s" ends on %s', async (answer, routeName) => {
    const { platform, navigation } = await openForm();
    platform.dialogs.pressButton(answer);

    await fillField('Title', 'Summer');
    await pressControl('Back');

    expect(navigation.getCurrentRoute()?.name).toBe(routeName);
  });
});

describe('with the keyboard open', () => {
  beforeEach(() => setKeyboardVisible(true));
  afterEach(() => setKeyboardVisible(false));

  it("hides the buttons that would cover the destination's suggestions", async () => {
    await openForm();

    fireEvent(screen.getByLabelText('Destination'), 'focus');

    expect(screen.queryByRole('button', { name: 'Build with guide' })).toBeNull();
  });

  it('keeps the buttons while the description is typed', async () => {
    await openForm();

    fireEvent(screen.getByLabelText('Anything else?'), 'focus');

    expect(screen.getByRole('button', { name: 'Build with guide' })).toBeOnTheScreen();
  });
});
