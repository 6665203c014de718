import type { Bytes, DecodedImage, FileServices, ImageSize } from '@/platform/files';

import { filePicker } from './filePicker';
import { fileStore } from './fileStore';

export const fileServices: FileServices = {
  filePicker,
  fileStore,
  decodeImage,
  openSystemSettings: async () =>
    window.alert("A phone opens its settings here. In a browser, use this site's permissions."),
};

async function decodeImage(uri: string): Promise<DecodedImage> {
  const bitmap = await createImageBitmap(new Blob([await fileStore.readBytes(uri)]));

  return {
    width: bitmap.width,
    height: bitmap.height,
    encodeJpeg: (size, quality) => encodeJpeg(bitmap, size, quality),
    release: () => bitmap.close(),
  };
}

async function encodeJpeg(bitmap: ImageBitmap, size: ImageSize, quality: number): Promise<Bytes> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');

  if (!context) {
    throw new Error(`cannot create a canvas of ${size.width} x ${size.height} pixels`);
  }

  context.imageSmoothingQuality = 'high';
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.drawImage(bitmap, 0, 0, size.width, size.height);

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });

  return new Uint8Array(await blob.arrayBuffer());
}
