import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type { Bytes, DecodedImage, ImageSize } from '@/platform/files';

/** The manipulator applies the EXIF orientation while it loads, and saves no metadata. */
export async function decodeImage(uri: string): Promise<DecodedImage> {
  const image = await renderImage(ImageManipulator.manipulate(uri));

  return {
    width: image.width,
    height: image.height,
    encodeJpeg: (size, quality) => encodeJpeg(image, size, quality),
    release: () => image.release(),
  };
}

async function encodeJpeg(image: ImageRef, size: ImageSize, quality: number): Promise<Bytes> {
  const resizedImage = await renderImage(ImageManipulator.manipulate(image).resize(size));

  try {
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const file = new File(uri);
    const bytes = await file.bytes();

    file.delete();

    return bytes;
  } finally {
    resizedImage.release();
  }
}

// A 12-megapixel bitmap takes 48 MB, which the garbage collector would free too late.
function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}
