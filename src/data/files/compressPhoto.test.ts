import type { ImageSize } from '@/platform/files';

import { compressPhoto } from './compressPhoto';

function buildImage(size: ImageSize, bytesPerPixelAtFullQuality: number) {
  const encodeJpeg = jest.fn(
    async ({ width, height }: ImageSize, quality: number) =>
      new Uint8Array(Math.round(width * height * quality * bytesPerPixelAtFullQuality)),
  );

  return { ...size, encodeJpeg, release: () => undefined };
}

it.each([
  [
    { width: 4000, height: 3000 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
  [
    { width: 9000, height: 1 },
    { width: 1600, height: 1 },
  ],
])('encodes %o as %o', async (size, expected) => {
  const image = buildImage(size, 0.2);

  await compressPhoto(image);

  expect(image.encodeJpeg.mock.calls).toEqual([[expected, 0.85]]);
});

it('lowers the quality before the size', async () => {
  const image = buildImage({ width: 4000, height: 3000 }, 1);

  await compressPhoto(image);

  expect(image.encodeJpeg).toHaveBeenLastCalledWith({ width: 1600, height: 1200 }, 0.5);
});

it('brings a noisy photo under 1 MB', async () => {
  const bytes = await compressPhoto(buildImage({ width: 4000, height: 4000 }, 2));

  expect(bytes.length).toBeLessThan(1_000_000);
});
