import { CameraPermissionError, type FilePicker, type LocalFile } from '@/platform/files';

import { JPEG_CONTENT } from './files';
import type { FakeFileStore } from './fileStore';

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
