import { COMPANION } from '@daybyday/core/test/build-trip';
import { listMediaItems } from '../../src/media/media-items';
import { UPLOADS } from '../../src/media/upload-values';
import { waitUntilIdle } from '../sync/fake-clock';
import { EVENT_ID, setUpSharedTrip, TRIP_ID } from '../sync/shared-trip';
import { FakeMediaServer } from './fake-media-server';

/** Returns the phone of an editor of the shared trip, connected to a media server. */
export async function setUpMediaTrip() {
  const { backend, clock, addPhone } = await setUpSharedTrip();
  const phone = await addPhone(COMPANION);
  const { files } = phone.platform;
  const mediaServer = new FakeMediaServer(backend);
  mediaServer.connectPlatform(phone.platform);
  const getEditor = () => phone.userData.media.editor;

  async function listItems(eventId: string | null) {
    const uploadsById = await phone.userData.deviceValues.loadValues(TRIP_ID, UPLOADS);
    return listMediaItems(TRIP_ID, await phone.loadTrip(), uploadsById, eventId);
  }

  return {
    backend,
    clock,
    phone,
    files,
    mediaServer,
    getEditor,
    listPhotos: () => listItems(null),
    listTickets: () => listItems(EVENT_ID),
    listStoredContents: () => [...files.storedFiles.values()],
    listServerContents: () => [...mediaServer.contentsById.values()],
    addPhoto: (content = 'photo', tripId = TRIP_ID) =>
      getEditor().addFiles({ tripId, eventId: null }, [
        files.createTemporaryFile('Photo.jpg', 'image/jpeg', content),
      ]),
    addTicket: () =>
      getEditor().addFiles({ tripId: TRIP_ID, eventId: EVENT_ID }, [
        files.createTemporaryFile('Pass.pdf', 'application/pdf', 'ticket'),
      ]),
    /** Also waits for the transfers that the sync starts. */
    syncTrips: () => phone.sync.syncAllTrips().then(waitUntilIdle),
  };
}
