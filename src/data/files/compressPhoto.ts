import { MAX_PHOTO_DIMENSION, PHOTO_SIZE_LIMIT_BYTES } from '@/domain/attachments';
import type { Bytes, DecodedImage, ImageSize } from '@/platform/files';

// Quality drops before size does, because small print needs pixels more than it needs colour.
const ENCODING_ATTEMPTS = [
  { maxDimension: MAX_PHOTO_DIMENSION, quality: 0.85 },
  { maxDimension: MAX_PHOTO_DIMENSION, quality: 0.7 },
  { maxDimension: MAX_PHOTO_DIMENSION, quality: 0.5 },
  { maxDimension: 1200, quality: 0.5 },
  { maxDimension: 800, quality: 0.5 },
];

/** Encodes `image` as the best JPEG that is within the limits of a certificate photo. */
export async function compressPhoto(image: DecodedImage): Promise<Bytes> {
  for (const { maxDimension, quality } of ENCODING_ATTEMPTS) {
    const bytes = await image.encodeJpeg(fitSize(image, maxDimension), quality);

    if (bytes.length < PHOTO_SIZE_LIMIT_BYTES) {
      return bytes;
    }
  }

  throw new Error(`cannot encode the image in under ${PHOTO_SIZE_LIMIT_BYTES} bytes`);
}

export function fitSize({ width, height }: ImageSize, maxDimension: number): ImageSize {
  const scale = Math.min(1, maxDimension / Math.max(width, height));

  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
