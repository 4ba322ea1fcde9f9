import { createStore } from 'zustand/vanilla';
import type { MediaApi } from '../api/media';
import type { FileService } from '../platform/file-services';
import { getTripDirectory } from '../database/user-files';

export type MediaVariant = 'full' | 'thumbnail';

/** Identifies a photo or an attachment. */
export interface MediaKey {
  tripId: string;
  id: string;
}

interface MediaFilesDependencies {
  userId: string;
  fileService: FileService;
  api: MediaApi;
  /** False once the trip has left the device or the user has signed out. */
  isTripAvailable: (tripId: string) => boolean;
}

function getFileName(id: string, variant: MediaVariant): string {
  return `${id}-${variant}`;
}

/** The photos and tickets in the app's storage. */
export class MediaFiles {
  /** The names of the stored files by trip id, for the trips passed to `loadFileNames`. */
  readonly store = createStore<Partial<Record<string, ReadonlySet<string>>>>(() => ({}));
  private readonly dependencies: MediaFilesDependencies;
  private readonly downloadsByPath = new Map<string, Promise<void>>();

  constructor(dependencies: MediaFilesDependencies) {
    this.dependencies = dependencies;
  }

  getPath({ tripId, id }: MediaKey, variant: MediaVariant = 'full'): string {
    return `${this.getDirectory(tripId)}/${getFileName(id, variant)}`;
  }

  /** Returns false until the trip's file names are loaded. */
  hasFile({ tripId, id }: MediaKey, variant: MediaVariant = 'full'): boolean {
    return this.store.getState()[tripId]?.has(getFileName(id, variant)) ?? false;
  }

  async loadFileNames(tripId: string): Promise<void> {
    if (!this.store.getState()[tripId]) {
      const names = await this.dependencies.fileService.listDirectory(this.getDirectory(tripId));
      this.store.setState((state) => ({ [tripId]: state[tripId] ?? new Set(names) }));
    }
  }

  /** Updates `store` after the trip's directory was deleted. */
  unloadTrip(tripId: string): void {
    this.store.setState({ [tripId]: undefined });
  }

  async copyFile(sourceUri: string, key: MediaKey): Promise<void> {
    await this.loadFileNames(key.tripId);
    await this.dependencies.fileService.copyToStorage(sourceUri, this.getPath(key));
    this.updateFileNames(key.tripId, (names) => names.add(getFileName(key.id, 'full')));
  }

  /** Does nothing if the file is stored. Concurrent calls share one request. */
  async downloadFile(key: MediaKey, variant: MediaVariant = 'full'): Promise<void> {
    await this.loadFileNames(key.tripId);
    if (this.hasFile(key, variant)) {
      return;
    }
    const path = this.getPath(key, variant);
    const download =
      this.downloadsByPath.get(path) ??
      this.requestFile(key, variant).finally(() => this.downloadsByPath.delete(path));
    this.downloadsByPath.set(path, download);
    await download;
  }

  async deleteFile(key: MediaKey, variant: MediaVariant = 'full'): Promise<void> {
    await this.loadFileNames(key.tripId);
    await this.dependencies.fileService.deletePath(this.getPath(key, variant));
    this.updateFileNames(key.tripId, (names) => names.delete(getFileName(key.id, variant)));
  }

  private async requestFile(key: MediaKey, variant: MediaVariant): Promise<void> {
    const { api, fileService, isTripAvailable } = this.dependencies;
    const { tripId, id } = key;
    const relativePath = this.getPath(key, variant);
    await api.downloadMedia({ tripId, id, relativePath }, variant);
    if (isTripAvailable(tripId)) {
      this.updateFileNames(tripId, (names) => names.add(getFileName(id, variant)));
    } else {
      await fileService.deletePath(relativePath);
    }
  }

  private getDirectory(tripId: string): string {
    return `${getTripDirectory(this.dependencies.userId, tripId)}/media`;
  }

  private updateFileNames(tripId: string, editNames: (names: Set<string>) => void): void {
    const names = new Set(this.store.getState()[tripId]);
    editNames(names);
    this.store.setState({ [tripId]: names });
  }
}
