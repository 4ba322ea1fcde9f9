import { buildDeleteOp, createId, type PlaceImportResponse } from '@daybyday/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { assertFileSize, createMediaApi } from '../../api/media';
import { requestPlaceImport } from '../../api/places';
import { useAppServices } from '../../context/AppServicesContext';
import { getTripDirectory } from '../../database/user-files';
import { useUserData } from '../../hooks/session-hooks';
import type { IncomingShare } from '../../platform/file-services';
import { usePlatform } from '../../platform/PlatformContext';

const PASTED_FILE = { name: 'Pasted list.txt', mime: 'text/plain' };

/** Uploads a file or a text, has the server read its places, and deletes the upload. */
export function useReadPlaceList(
  tripId: string,
): UseMutationResult<PlaceImportResponse, Error, IncomingShare> {
  const { apiClient, tokens } = useAppServices();
  const { userId, sync, trips } = useUserData();
  const { config, files } = usePlatform();

  async function uploadSource(source: IncomingShare, id: string): Promise<void> {
    const relativePath = `${getTripDirectory(userId, tripId)}/place-imports/${id}`;
    const { name: fileName, mime } = source.kind === 'file' ? source.file : PASTED_FILE;
    await (source.kind === 'file'
      ? files.copyToStorage(source.file.uri, relativePath)
      : files.writeTextToStorage(source.text, relativePath));
    await createMediaApi({ config, files }, tokens)
      .uploadMedia('attachments', { tripId, id, relativePath, fileName, mime })
      .finally(() => files.deletePath(relativePath));
  }

  /** An export also holds places that the user does not save, such as their home. */
  async function deleteUpload(id: string): Promise<void> {
    await sync.syncTrip(tripId);
    await trips.commitChangeSet(tripId, {
      description: { code: 'place_list_deleted' },
      isSilent: true,
      isUndoable: false,
      buildOps: (state) => [buildDeleteOp(state, 'attachment', id)],
    });
  }

  async function readPlaceList(source: IncomingShare): Promise<PlaceImportResponse> {
    if (source.kind === 'file') {
      assertFileSize(source.file);
    }
    // The server looks names up near its copy of the trip.
    await sync.syncTrip(tripId);
    const attachmentId = createId();
    await uploadSource(source, attachmentId);
    try {
      return await requestPlaceImport(apiClient, tripId, attachmentId);
    } finally {
      // A failed deletion must not cost the result. The file stays private, and goes with the trip.
      await deleteUpload(attachmentId).catch(() => undefined);
    }
  }

  return useMutation({ mutationFn: readPlaceList, gcTime: 0 });
}
