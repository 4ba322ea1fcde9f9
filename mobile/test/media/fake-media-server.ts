import { buildCreateOp, createId, upsertRecords, type FieldsInput } from '@daybyday/core';
import type { FakeBackend } from '../fake-backend';
import type { FakePlatform } from '../fakes';

type MediaEntity = 'photo' | 'attachment';

export function createErrorResponse(status: number, errorCode?: string) {
  return { status, body: errorCode ? JSON.stringify({ errorCode }) : '<html></html>' };
}

function parseMediaUrl(url: string) {
  const { pathname, searchParams } = new URL(url);
  const [tripId, collection, id] = pathname.split('/').slice(2);
  return { tripId, collection, id, variant: searchParams.get('variant') };
}

/** The media routes of a `FakeBackend`. A thumbnail's content is "thumbnail of <content>". */
export class FakeMediaServer {
  readonly contentsById = new Map<string, string>();
  private readonly backend: FakeBackend;

  constructor(backend: FakeBackend) {
    this.backend = backend;
  }

  connectPlatform({ files }: FakePlatform) {
    files.respondToUpload = async ({ url, fields: { id }, relativePath }) => {
      const { tripId, collection } = parseMediaUrl(url);
      const entity = collection === 'photos' ? 'photo' : 'attachment';
      this.storeFile(tripId, entity, id, files.storedFiles.get(relativePath)!);
      return { status: 200, body: JSON.stringify({ id, storageKey: id }) };
    };
    files.respondToDownload = async ({ url }) => {
      const { id, variant } = parseMediaUrl(url);
      const content = this.contentsById.get(id);
      return content === undefined
        ? createErrorResponse(404, 'not_found')
        : { status: 200, body: variant === 'thumbnail' ? `thumbnail of ${content}` : content };
    };
  }

  /** Adds a record as if from another phone of the owner. A null `content` is not uploaded yet. */
  addMedia<Entity extends MediaEntity>(
    tripId: string,
    entity: Entity,
    content: string | null,
    fields: FieldsInput<Entity> = {},
  ) {
    const id = createId();
    this.backend.commitOps(tripId, (state) => [buildCreateOp(state, entity, id, fields)]);
    if (content !== null) {
      this.storeFile(tripId, entity, id, content);
    }
    return id;
  }

  private storeFile(tripId: string, entity: MediaEntity, id: string, content: string) {
    const state = this.backend.getState(tripId);
    const record = state[entity].get(id);
    if (!record) {
      throw new Error(`The server has no ${entity} with id ${id}`);
    }
    const records = { [entity]: [{ ...record, storageKey: id }] };
    this.backend.server.saveState(tripId, upsertRecords(state, records));
    this.contentsById.set(id, content);
  }
}
