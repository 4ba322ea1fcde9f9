import { act, renderHook, waitFor } from '@testing-library/react-native';
import { DROP_REQUEST } from '../../test/sync/request-faults';
import { setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { FORWARD_ALL } from '../../test/sync/test-phone';
import { AppServicesContext } from '../context/AppServicesContext';
import { putDeviceValue } from '../database/device-values';
import { useDeviceValues } from './useDeviceValues';
import { useLiveRecords, useTrip } from './open-trip-hooks';
import { useSyncNotices, useSyncStatus, useUnsyncedEditCount } from './sync-hooks';

function renderPhoneHook(phone, useHook) {
  const ServicesProvider = ({ children }) => (
    <AppServicesContext.Provider value={phone.services}>{children}</AppServicesContext.Provider>
  );
  return renderHook(useHook, { wrapper: ServicesProvider }).result;
}

describe('useTrip', () => {
  it('loads the trip on demand', async () => {
    const { phone } = await setUpSharedTrip();

    const result = renderPhoneHook(phone, () => useTrip(TRIP_ID));

    expect(result.current.status).toBe('loading');
    await waitFor(() => expect(result.current.trip?.plan.title).toBe('Lisbon'));
  });

  it('reports a deleted trip as missing', async () => {
    const { phone } = await setUpSharedTrip();
    const result = renderPhoneHook(phone, () => useTrip(TRIP_ID));

    await act(() => phone.trips.deleteTrip(TRIP_ID));

    expect(result.current.status).toBe('missing');
  });

  it('can retry a failed load', async () => {
    const { phone } = await setUpSharedTrip();
    jest.spyOn(phone.trips, 'loadTrip').mockRejectedValueOnce(new Error('I/O error'));
    const result = renderPhoneHook(phone, () => useTrip(TRIP_ID));
    await waitFor(() => expect(result.current.status).toBe('failed'));

    act(() => result.current.retry());

    await waitFor(() => expect(result.current.status).toBe('ready'));
  });
});

describe('useLiveRecords', () => {
  it('keeps its identity through an edit of another entity and its sync', async () => {
    const { phone } = await setUpSharedTrip();
    await phone.loadTrip();
    const result = renderPhoneHook(phone, () => useLiveRecords(TRIP_ID, 'day'));
    const days = result.current;

    await act(() => phone.deleteEvent());
    await act(() => phone.syncTrip());

    expect(result.current).toBe(days);
  });
});

describe('useSyncStatus', () => {
  it('follows an edit from pending through failed and offline to synced', async () => {
    const { clock, phone } = await setUpSharedTrip();
    const result = renderPhoneHook(phone, () => useSyncStatus(TRIP_ID));
    phone.interceptRequest = DROP_REQUEST;

    await act(() => phone.deleteEvent());
    expect(result.current).toMatchObject({ status: 'pending', pendingCount: 1 });
    await act(() => clock.advanceTime(1_000));
    expect(result.current.status).toBe('failed');
    await act(() => phone.setOnline(false));
    expect(result.current.status).toBe('offline');
    phone.interceptRequest = FORWARD_ALL;
    await act(() => phone.setOnline(true));
    expect(result.current).toEqual({ status: 'synced', pendingCount: 0 });
  });

  it('reports a failure for as long as polls fail on a connected network', async () => {
    const { clock, phone } = await setUpSharedTrip();
    const result = renderPhoneHook(phone, () => useSyncStatus(TRIP_ID));

    phone.interceptRequest = DROP_REQUEST;
    await act(() => clock.advanceTime(30_000));
    expect(result.current.status).toBe('failed');
    phone.interceptRequest = FORWARD_ALL;
    await act(() => clock.advanceTime(30_000));
    expect(result.current.status).toBe('synced');
  });
});

describe('useUnsyncedEditCount', () => {
  it("counts a trip's unsynced deletion", async () => {
    const { phone } = await setUpSharedTrip();
    await phone.trips.deleteTrip(TRIP_ID);

    expect(renderPhoneHook(phone, useUnsyncedEditCount).current).toBe(1);
  });
});

describe('useSyncNotices', () => {
  it('returns the notices of one trip, or of all', async () => {
    const { phone, updateEventAsCompanion } = await setUpSharedTrip();
    updateEventAsCompanion({ title: 'Ferry' });
    await phone.updateEvent({ title: 'Tram' });
    await phone.syncTrip();

    const result = renderPhoneHook(phone, () => [
      useSyncNotices(),
      useSyncNotices(TRIP_ID),
      useSyncNotices('other'),
    ]);

    expect(result.current.map((notices) => notices.length)).toEqual([1, 1, 0]);
  });
});

describe('useDeviceValues', () => {
  it('shows a value after it is written', async () => {
    const { phone } = await setUpSharedTrip();
    const kind = { name: 'card' };
    const result = renderPhoneHook(phone, () => useDeviceValues(TRIP_ID, kind));

    await act(() =>
      phone.userData.deviceValues.writeValues(TRIP_ID, [putDeviceValue(kind, 'first', 1)]),
    );

    expect(result.current).toEqual(new Map([['first', 1]]));
  });
});
