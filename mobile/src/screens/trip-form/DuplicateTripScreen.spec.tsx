import { COMPANION } from '@daybyday/core/test/build-trip';
import { fillField, pickDateTime, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

describe('DuplicateTripScreen', () => {
  it('opens a copy that a viewer of the original owns', async () => {
    const { backend, navigation, syncTrips } = await renderScreen('DuplicateTrip', {
      role: 'viewer',
    });

    await fillField('Title', 'Lisbon again');
    await pickDateTime('Start', '2028-06-01');
    await pressControl('Duplicate');
    await syncTrips();

    const { tripId } = navigation.getCurrentRoute().params;
    expect(backend.getState(tripId).trip.get(tripId)).toMatchObject({
      title: 'Lisbon again',
      endDate: '2028-06-03',
      ownerId: COMPANION.id,
    });
  });

  it('makes no copy without a start date', async () => {
    const { navigation } = await renderScreen('DuplicateTrip');

    await pressControl('Duplicate');

    expect(navigation.getCurrentRoute().name).toBe('DuplicateTrip');
  });
});
