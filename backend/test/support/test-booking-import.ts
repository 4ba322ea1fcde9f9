import { describeSentences } from '@daybyday/core';
import type { TripInput } from '@daybyday/core/test/build-trip';
import { vi } from 'vitest';
import { BookingImportService } from '../../src/booking-import/booking-import.service.ts';
import type { BookingReader, ExtractedBooking } from '../../src/booking-import/booking-reader.ts';
import { BookingResolver } from '../../src/booking-import/proposals/booking-resolver.ts';
import { UnpackPool } from '../../src/booking-import/files/unpack-pool.ts';
import { MediaService } from '../../src/media/media.service.ts';
import { PlacesService } from '../../src/places/places.service.ts';
import { createAttachment } from './test-media.ts';
import type { TestServer } from './test-server.ts';
import { createTrip, pullState } from './test-trips.ts';

/** Creates a trip, and an import service whose reader returns `readerBookings`. */
export async function createImporter(
  server: TestServer,
  tripInput: TripInput = {},
  readerBookings: ExtractedBooking[] = [],
) {
  const user = await server.createUser();
  const { tripId } = await createTrip(user, tripInput);
  const readBookings = vi.fn<BookingReader['readBookings']>().mockResolvedValue(readerBookings);
  const resolver = new BookingResolver(server.application.get(PlacesService));
  const service = new BookingImportService(
    { readBookings },
    server.application.get(MediaService),
    resolver,
    server.application.get(UnpackPool),
  );

  async function importMessage(text: string, attachmentIds: string[] = []) {
    const result = await service.importBookings({
      state: await pullState(user, tripId),
      userId: user.id,
      attachmentIds,
      text,
      earlierProposals: [],
    });
    return (
      result && { text: describeSentences(result.sentences), proposalInputs: result.proposalInputs }
    );
  }

  async function importFiles(...contents: (string | Buffer)[]) {
    const attachmentIds = await Promise.all(
      contents.map((content) => createAttachment(user, tripId, content)),
    );
    return (await importMessage('', attachmentIds))!;
  }

  return { readBookings, importMessage, importFiles };
}
