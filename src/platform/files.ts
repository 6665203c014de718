export type Bytes = Uint8Array<ArrayBuffer>;

export interface LocalFile {
  /** Valid only until the app restarts: iOS moves the app's directories on an update. */
  uri: string;
  name: string;
  contentType: string;
  sizeBytes: number;
}

export class CameraPermissionError extends Error {
  constructor() {
    super('the camera permission is denied');

    this.name = 'CameraPermissionError';
  }
}

/** Every result is a temporary file. A cancelled picker gives no file. */
export interface FilePicker {
  /** Resolves to at most one URI. Rejects with `CameraPermissionError`. */
  takePhoto(): Promise<string[]>;
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns the result of a photo picker during which the system ended the app. */
  recoverPhotos(): Promise<string[]>;
  pickDocument(contentTypes: readonly string[]): Promise<LocalFile | undefined>;
}

/** Each user's files, in a directory that the system never clears. */
export interface FileStore {
  /** Stores all of `bytes` or nothing. */
  saveFile(userId: string, name: string, bytes: Bytes): Promise<void>;
  findFile(userId: string, name: string): Promise<Pick<LocalFile, 'uri' | 'sizeBytes'> | undefined>;
  listFileNames(userId: string): Promise<string[]>;
  removeFile(userId: string, name: string): Promise<void>;
  /** Also clears the pickers' temporary files and the image caches. */
  removeAllFiles(userId: string): Promise<void>;
  removeTemporaryFile(uri: string): Promise<void>;
  readBytes(uri: string): Promise<Bytes>;
  /** Returns a multipart request body with `file` in the field "file". */
  createFormData(file: LocalFile): Promise<FormData>;
  openPdf(uri: string): Promise<void>;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** The pixels of an image, upright and without metadata. */
export interface DecodedImage extends ImageSize {
  /** `quality` is from 0 to 1. */
  encodeJpeg(size: ImageSize, quality: number): Promise<Bytes>;
  release(): void;
}

export interface FileServices {
  filePicker: FilePicker;
  fileStore: FileStore;
  decodeImage: (uri: string) => Promise<DecodedImage>;
  openSystemSettings: () => Promise<void>;
}
