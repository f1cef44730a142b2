export type FileSource = 'document' | 'photoLibrary' | 'camera';

export interface PickedFile {
  name: string;
  /** Undefined when the picker does not report it. */
  sizeBytes: number | undefined;
  /** A file URI on phones, and the file itself in a browser. */
  content: string | Blob;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Reports a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface TransferResponse {
  status: number;
  /** Empty after a successful download. */
  bodyText: string;
}

/** `uploadFile` and `downloadFile` reject only when the server does not answer. */
export interface DeviceFiles {
  sources: FileSource[];
  /** Resolves to null if the user cancels. */
  pickFile(source: FileSource): Promise<PickedFile | null>;
  uploadFile(request: TransferRequest, file: PickedFile): Promise<TransferResponse>;
  /** Saves the response under the name that the server gives it, or offers it to other apps. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
  /** Deletes the copies that picking and downloading left in the app's storage. */
  deleteLocalCopies(): Promise<void>;
}
