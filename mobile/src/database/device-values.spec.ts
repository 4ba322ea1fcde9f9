import { buildDeleteOp } from '@daybyday/core';
import { EVENT_ID, setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { putDeviceValue, removeDeviceValue } from './device-values';

const CARDS = { name: 'card' };

function commitWithCard(phone) {
  return phone.commitOps((state) => [buildDeleteOp(state, 'event', EVENT_ID)], {
    buildDeviceWrites: (changeSetId) => [putDeviceValue(CARDS, 'first', { changeSetId })],
  });
}

async function loadCards(phone) {
  return Object.fromEntries(await phone.userData.deviceValues.loadValues(TRIP_ID, CARDS));
}

describe('device values', () => {
  it('read the same before and after a restart', async () => {
    const { phone } = await setUpSharedTrip();
    await loadCards(phone);

    await phone.userData.deviceValues.writeValues(TRIP_ID, [
      putDeviceValue(CARDS, 'first', 'approved'),
      putDeviceValue(CARDS, 'second', 'rejected'),
      putDeviceValue({ name: 'other' }, 'third', 'pending'),
      removeDeviceValue(CARDS, 'first'),
    ]);

    expect(await loadCards(phone)).toEqual({ second: 'rejected' });
    await phone.restartApp();
    expect(await loadCards(phone)).toEqual({ second: 'rejected' });
  });

  it('are stored in one batch with a commit', async () => {
    const { phone } = await setUpSharedTrip();
    const { committedBatchCount } = phone.platform.database;

    const changeSetId = await commitWithCard(phone);

    expect(await loadCards(phone)).toEqual({ first: { changeSetId } });
    expect(phone.platform.database.committedBatchCount).toBe(committedBatchCount + 1);
  });

  it('leave the phone with their trip', async () => {
    const { phone } = await setUpSharedTrip();
    await commitWithCard(phone);

    await phone.trips.deleteTrip(TRIP_ID);
    await phone.syncTrip();

    expect(await phone.userData.deviceValues.listValuesOfAllTrips(CARDS)).toEqual([]);
  });

  it('refuse a value that Android could not read back', async () => {
    const { deviceValues } = (await setUpSharedTrip()).phone.userData;
    const write = putDeviceValue(CARDS, 'first', 'x'.repeat(2_100_000));

    await expect(deviceValues.writeValues(TRIP_ID, [write])).rejects.toThrow('too large');
  });
});
