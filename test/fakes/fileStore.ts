import { randomUUID } from 'node:crypto';

import { toFormData } from 'axios';

import type { Bytes, FileStore, LocalFile } from '@/platform/files';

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

// Under Expo's presets the global FormData is React Native's, which axios cannot send from Node.
export function buildFileFormData(name: string, content: Buffer): FormData {
  const formData = toFormData({});

  formData.append('file', content, name);

  return formData as FormData;
}

function getUserFileUri(userId: string, name: string): string {
  return `file:///documents/${userId}/${name}`;
}
