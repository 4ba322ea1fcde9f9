import { act } from '@testing-library/react-native';
import { flushUpdates, renderScreen } from '../render-app';
import { FakeMediaServer } from './fake-media-server';

/** Like `renderScreen`, with a media server. */
export async function renderMediaScreen(...parameters: Parameters<typeof renderScreen>) {
  const app = await renderScreen(...parameters);
  const { platform, tripId } = app;
  const mediaServer = new FakeMediaServer(app.backend);
  mediaServer.connectPlatform(platform);

  /** Also waits for the transfers that the sync starts. */
  async function syncTrips() {
    await act(async () => {
      await app.getUserData().sync.syncAllTrips();
      await new Promise((resolve) => setImmediate(resolve));
    });
    await flushUpdates();
  }

  return {
    ...app,
    mediaServer,
    syncTrips,
    /** Adds a photo or an attachment on another phone, and syncs this one. */
    async receiveMedia(entity: 'photo' | 'attachment', content: string | null, fields = {}) {
      const id = mediaServer.addMedia(tripId, entity, content, fields);
      await syncTrips();
      return id;
    },
    /** Makes the next picker return one more file. */
    queuePickedFile({ name = 'IMG.jpg', mime = 'image/jpeg', content = 'picked', sizeBytes = 1 }) {
      const file = platform.files.createTemporaryFile(name, mime, content);
      platform.pickers.nextFiles.push({ ...file, sizeBytes });
    },
  };
}
