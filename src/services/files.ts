/** Durable media, addressed by file name because the iOS container path changes on update. */
export interface MediaFiles {
  /** Copies `sourceUri`, replacing a file of that name. Rejects when the disk is full. */
  saveFile(sourceUri: string, name: string): Promise<void>;
  /** Null when no file has that name. Valid for this launch only: never persist it. */
  getUri(name: string): string | null;
  /** Resolves when the file is already absent. */
  deleteFile(name: string): Promise<void>;
  listNames(): Promise<string[]>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** Part name to local file URI. File parts follow `fields`. */
  fileUris: Record<string, string>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  onProgress?: (writtenByteCount: number) => void;
  signal?: AbortSignal;
}

export interface FileTransfer {
  /** A multipart POST. Like `fetch`, it resolves for every HTTP status. */
  uploadFiles(request: UploadRequest): Promise<Response>;
  /** Streams into the cache directory and returns the file URI. Rejects unless the status is 2xx. */
  downloadFile(request: DownloadRequest): Promise<string>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  byteCount: number | null;
}

export interface DocumentPicker {
  /** Null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface FileReader {
  byteCount: number;
  /** `end` is exclusive. */
  readBytes(start: number, end: number): Promise<Uint8Array>;
}
