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

export interface TransferProgress {
  byteCount: number;
  /** Null when the server does not state the size. */
  totalByteCount: number | null;
}

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  onProgress?: (progress: TransferProgress) => void;
  signal?: AbortSignal;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** Part name to local file URI. File parts follow `fields`. */
  fileUris: Record<string, string>;
}

export interface FileUploadRequest extends TransferRequest {
  fields: Record<string, string>;
  /** Sent as the part `file`, after `fields`. */
  fileUri: string;
}

export interface DownloadRequest extends TransferRequest {
  fileName: string;
}

export interface FileTransfer {
  /** A multipart POST. Like `fetch`, it resolves for every HTTP status. */
  uploadFiles(request: UploadRequest): Promise<Response>;
  /** Like `uploadFiles`, for one file, whose progress the platform can report. */
  uploadFile(request: FileUploadRequest): Promise<Response>;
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
