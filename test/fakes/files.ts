import { readFileSync } from 'node:fs';

import type { DecodedImage, FileServices } from '@/platform/files';

import { FakeFilePicker } from './filePicker';
import { FakeFileStore } from './fileStore';

export const JPEG_CONTENT = readFileSync('test/fixtures/photo.jpg');
export const PDF_CONTENT = Buffer.from('%PDF-1.4\n1 0 obj\n<<>>\nendobj\n%%EOF\n');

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
