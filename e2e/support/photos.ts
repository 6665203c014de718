import type { Page } from '@playwright/test';

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0064 457869660000 4d4d002a00000008', // APP1, its length, "Exif", a big-endian TIFF header
    '0002 0112 0003 00000001 00060000', // Two tags. Orientation: rotate 90° clockwise
    '8825 0004 00000001 00000026 00000000', // The offset of the GPS tags
    '0002 0001 0002 00000002 4e000000', // Two GPS tags. GPSLatitudeRef: N
    '0002 0005 00000003 00000044 00000000', // GPSLatitude, with the offset of its value
    '0000003700000001 0000002d00000001 0000001500000001', // 55° 45′ 21″
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Draws a certificate. `noise`, from 0 to 255, makes it as hard to compress as a real photo. */
export async function drawPhoto(
  page: Page,
  title: string,
  { width = 1200, height = 900, noise = 0 } = {},
): Promise<PickedFile> {
  const dataUrl = await page.evaluate(
    (options) => {
      const canvas = document.createElement('canvas');
      canvas.width = options.width;
      canvas.height = options.height;

      const context = canvas.getContext('2d')!;
      context.scale(options.width / 400, options.height / 300);
      context.fillStyle = 'ivory';
      context.fillRect(0, 0, 400, 300);
      context.strokeRect(14, 14, 372, 272);
      context.fillStyle = 'midnightblue';
      context.textAlign = 'center';
      context.font = 'bold 30px serif';
      context.fillText('CERTIFICATE', 200, 120);
      context.font = '20px serif';
      context.fillText(options.title, 200, 180);

      const image = context.getImageData(0, 0, options.width, options.height);
      for (let index = 0, seed = 1; index < image.data.length; index += 4) {
        seed = (seed * 48271) % 2147483647;
        image.data[index + 1]! -= seed % (options.noise + 1);
      }
      context.putImageData(image, 0, 0);

      return canvas.toDataURL('image/jpeg', 0.92);
    },
    { title, width, height, noise },
  );

  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64'),
  };
}

/** Adds what a phone held upright records: a location, and a rotation to apply. */
export function addCameraMetadata(photo: PickedFile): PickedFile {
  const { buffer } = photo;

  return {
    ...photo,
    buffer: Buffer.concat([buffer.subarray(0, 2), EXIF_SEGMENT, buffer.subarray(2)]),
  };
}

export function measureImage(page: Page, content: Buffer): Promise<number[]> {
  return page.evaluate(async (base64) => {
    const image = new Image();

    image.src = `data:image/jpeg;base64,${base64}`;
    await image.decode();

    return [image.width, image.height];
  }, content.toString('base64'));
}

export async function pickFiles(page: Page, source: string, files: PickedFile[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');

  await page.getByRole('button', { name: source, exact: true }).click();
  await (await fileChooser).setFiles(files);
}
