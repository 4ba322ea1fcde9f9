/** A file that can be read now. A picker's file is temporary, so copy it at once. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface TransferRequest {
  url: string;
  /** Relative to the app's storage directory, which moves when iOS updates the app. */
  relativePath: string;
  headers: Record<string, string>;
  timeoutMs: number;
}

export interface UploadRequest extends TransferRequest {
  /** Text fields, sent before the multipart field `file`. */
  fields: Record<string, string>;
  fileName: string;
  mime: string;
}

export interface TransferResponse {
  status: number;
  /** The response text of an upload; empty for a download. */
  body: string;
}

export interface DownloadProgress {
  receivedBytes: number;
  /** Zero or negative if the response does not state its length. */
  totalBytes: number;
}

export interface CacheDownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mime: string;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

export interface CacheDownloadResponse {
  status: number;
  /** Null unless `status` is 200. */
  file: LocalFile | null;
}

/** Files in the app's own storage. Writing a file creates its parent directories. */
export interface FileService {
  copyToStorage(sourceUri: string, relativePath: string): Promise<void>;
  writeTextToStorage(text: string, relativePath: string): Promise<void>;
  hasFile(relativePath: string): Promise<boolean>;
  /** Returns the names of the entries in a directory; none if it does not exist. */
  listDirectory(relativePath: string): Promise<string[]>;
  /** Deletes a file or a whole directory. Does nothing if it does not exist. */
  deletePath(relativePath: string): Promise<void>;
  /** Returns a URI that `Image` can show. */
  getFileUri(relativePath: string): string;
  /** Writes a file that the share sheet can read. */
  writeCacheFile(fileName: string, text: string, mime: string): Promise<LocalFile>;
  /** Copies a stored file to where the share sheet can read it. */
  copyToCache(relativePath: string, fileName: string, mime: string): Promise<LocalFile>;
  /** Deletes the exports, the PDFs and the copies of picked or shared documents. */
  clearCache(): Promise<void>;
  /** Resolves for every HTTP status; rejects on a network error or a timeout. */
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  /** Like `uploadFile`. The file exists afterwards only if it arrived whole with status 200. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
  /**
   * Downloads a file of any size to where the share sheet can read it, in place of the previous one.
   * Rejects if the download stalls or `signal` aborts it.
   */
  downloadToCache(request: CacheDownloadRequest): Promise<CacheDownloadResponse>;
  /** Opens a stored file in the system's viewer. */
  viewFile(relativePath: string, mime: string): Promise<void>;
}

/** Thrown by `PickerService` when the user has denied access to the camera or the library. */
export class PermissionDeniedError extends Error {}

export interface PickerResult {
  files: LocalFile[];
  /** Selected photos that are not in `files`, because they could not be downloaded from a cloud. */
  unavailableCount: number;
}

/** Each method resolves with no files if the user cancels. Photos are JPEG or PNG, never HEIC. */
export interface PickerService {
  /** `document` is for tickets and bookings, and keeps a scrolling screenshot at its full size. */
  pickPhotos(maxCount: number, purpose?: 'photo' | 'document'): Promise<PickerResult>;
  takePhoto(): Promise<PickerResult>;
  /** `ticket` offers images and PDFs; the other purposes offer every file. */
  pickDocument(purpose: 'ticket' | 'booking' | 'places'): Promise<PickerResult>;
}

export type IncomingShare = { kind: 'text'; text: string } | { kind: 'file'; file: LocalFile };

export interface ShareService {
  /** Opens the share sheet. Also resolves if the user cancels. */
  shareFile(file: LocalFile): Promise<void>;
  /** Like `shareFile`, for a message or a link. */
  shareText(text: string): Promise<void>;
  /** Asks where to save a copy of `file`. Resolves with false if the user cancels. */
  saveFile(file: LocalFile): Promise<boolean>;
  /** Reports what other apps share to this one, including the share that launched it. */
  subscribeToIncomingShares(listener: (share: IncomingShare) => void): () => void;
}

export interface PdfService {
  /** `html` is rendered with JavaScript enabled, so user text in it must be escaped. */
  createPdf(html: string, fileName: string): Promise<LocalFile>;
}
