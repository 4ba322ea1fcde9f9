import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

const TRIP_WITH_STAY = { events: [{ type: 'lodging', title: 'Hotel', nightCount: 2 }] };

async function deleteStay() {
  const row = screen.getByLabelText(/^Hotel, Check in/);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await screen.findByText('Deleted Hotel');
}

describe('HeaderActions', () => {
  it.each([
    ['Explore', 'Explore'],
    ['Map', 'TripMap'],
    ['Guide', 'Guide'],
    ['Check', 'TripCheck'],
  ])('opens %s', async (label, routeName) => {
    const { navigation } = await renderScreen('Itinerary', { trip: TRIP_WITH_STAY });

    await pressControl(label);

    expect(navigation.getCurrentRoute().name).toBe(routeName);
  });

  it.each([
    ['Packing', 'Packing'],
    ['Budget', 'Budget'],
    ['Photos', 'Photos'],
    ['Saved places', 'SavedPlaces'],
    ['People', 'People'],
    ['Export', 'Export'],
    ['Edit trip', 'EditTrip'],
  ])('opens %s from More', async (label, routeName) => {
    const { navigation } = await renderScreen('Itinerary');

    await pressControl('More');
    await pressControl(label);

    expect(navigation.getCurrentRoute().name).toBe(routeName);
  });

  it('counts the issues that an edit causes', async () => {
    await renderScreen('Itinerary', { trip: TRIP_WITH_STAY });

    await deleteStay();

    expect(await screen.findByLabelText('Check, 1 issue')).toBeOnTheScreen();
  });

  it('undoes the latest change from More', async () => {
    await renderScreen('Itinerary', { trip: TRIP_WITH_STAY });
    await deleteStay();

    await pressControl('More');
    fireEvent.press(screen.getByHintText('Deleted Hotel'));

    expect(await screen.findByLabelText(/^Hotel, Check in/)).toBeOnTheScreen();
  });

  it('leaves Undo and Edit trip out of More for a viewer', async () => {
    await renderScreen('Itinerary', { role: 'viewer' });

    await pressControl('More');

    expect(screen.getByText('Budget')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Undo|Edit trip)$/)).toBeNull();
  });
});
