import { buildCreateOp, createId, listLiveRecords } from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { setUpSharedTrip, TRIP_ID } from './shared-trip';

/** The backup holds the trip as both phones first pulled it. */
export async function setUpBackup() {
  const setup = await setUpSharedTrip();
  const { backend, clock, phone } = setup;
  const companionPhone = await setup.addPhone(COMPANION);
  await clock.advanceTime(1_000);
  return {
    ...setup,
    companionPhone,
    restoreBackup: backend.server.createBackup(),
    pollOnce: () => clock.advanceTime(30_000),
    addItem: (text: string) =>
      phone.commitOps((state) => [buildCreateOp(state, 'packingItem', createId(), { text })]),
    listServerItems: () => listLiveRecords(backend.getState(TRIP_ID).packingItem),
  };
}
