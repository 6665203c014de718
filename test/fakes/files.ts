import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { toFormData } from 'axios';

import {
  type Bytes,
  CameraPermissionError,
  type DecodedImage,
  type FilePicker,
  type FileServices,
  type FileStore,
  type LocalFile,
} from '@/platform/files';

export const JPEG_CONTENT = readFileSync('test/fixtures/photo.jpg');
export const PDF_CONTENT = Buffer.from('%PDF-1.4\n1 0 obj\n<<>>\nendobj\n%%EOF\n');

export class FakeFileStore implements FileStore {
  isFull = false;
  readonly openedPdfUris: string[] = [];
  /** The content of each stored and temporary file, by URI. */
  readonly contents = new Map<string, Buffer>();

  addTemporaryFile(content: Buffer): string {
    const uri = `file:///cache/${randomUUID()}`;

    this.contents.set(uri, content);

    return uri;
  }

  async saveFile(userId: string, name: string, bytes: Bytes) {
    if (this.isFull) {
      throw new Error('no space left on device');
    }

    this.contents.set(getUserFileUri(userId, name), Buffer.from(bytes));
  }

  async findFile(userId: string, name: string) {
    const uri = getUserFileUri(userId, name);
    const content = this.contents.get(uri);

    return content && { uri, sizeBytes: content.length };
  }

  async listFileNames(userId: string) {
    const prefix = getUserFileUri(userId, '');

    return [...this.contents.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => uri.slice(prefix.length));
  }

  async removeFile(userId: string, name: string) {
    this.contents.delete(getUserFileUri(userId, name));
  }

  async removeAllFiles(userId: string) {
    for (const name of await this.listFileNames(userId)) {
      await this.removeFile(userId, name);
    }
  }

  async removeTemporaryFile(uri: string) {
    this.contents.delete(uri);
  }

  async readBytes(uri: string) {
    return new Uint8Array(this.getContent(uri));
  }

  async createFormData({ uri, name }: LocalFile) {
    return buildFileFormData(name, this.getContent(uri));
  }

  async openPdf(uri: string) {
    this.openedPdfUris.push(uri);
  }

  getContent(uri: string): Buffer {
    const content = this.contents.get(uri);

    if (!content) {
      throw new Error(`file ${uri} does not exist`);
    }

    return content;
  }
}

/** Each picker returns what the test selected beforehand, once. Otherwise it is cancelled. */
export class FakeFilePicker implements FilePicker {
  isCameraAllowed = true;

  private photoUris: string[] = [];
  private documents: LocalFile[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  selectPhotos(contents: Buffer[] = [JPEG_CONTENT]): void {
    this.photoUris = contents.map((content) => this.fileStore.addTemporaryFile(content));
  }

  selectDocument(name: string, content: Buffer, contentType = 'application/octet-stream'): void {
    const uri = this.fileStore.addTemporaryFile(content);

    this.documents = [{ uri, name, contentType, sizeBytes: content.length }];
  }

  async takePhoto() {
    if (!this.isCameraAllowed) {
      throw new CameraPermissionError();
    }

    return this.pickPhotos(1);
  }

  async pickPhotos(maxCount: number) {
    return this.photoUris.splice(0, maxCount);
  }

  async recoverPhotos() {
    return this.photoUris.splice(0);
  }

  async pickDocument() {
    return this.documents.pop();
  }
}

export function createFakeFileServices() {
  const fileStore = new FakeFileStore();
  const systemSettings = { openCount: 0 };

  async function decodeImage(uri: string): Promise<DecodedImage> {
    const content = fileStore.getContent(uri);

    if (!content.includes(JPEG_CONTENT)) {
      throw new Error(`file ${uri} is not an image`);
    }

    return {
      width: 16,
      height: 12,
      encodeJpeg: async () => new Uint8Array(content),
      release: () => undefined,
    };
  }

  const services = {
    fileStore,
    filePicker: new FakeFilePicker(fileStore),
    decodeImage,
    openSystemSettings: async () => void (systemSettings.openCount += 1),
  } satisfies FileServices;

  return { ...services, systemSettings };
}

// Under Expo's presets the global FormData is React Native's, which axios cannot send from Node.
export function buildFileFormData(name: string, content: Buffer): FormData {
  const formData = toFormData({});

  formData.append('file', content, name);

  return formData as FormData;
}

function getUserFileUri(userId: string, name: string): string {
  return `file:///documents/${userId}/${name}`;
}
