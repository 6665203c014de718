import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { decodeImage } from './decodeImage';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SIZE = { width: 1600, height: 1200 };

async function encodePhoto() {
  const outputFile = new File(Paths.cache, 'output.jpg');
  const imageRef = {
    saveAsync: jest.fn(async () => ({ uri: outputFile.uri })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => imageRef,
    release: jest.fn(),
  };

  outputFile.write(new Uint8Array([1, 2, 3]));
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);

  const image = await decodeImage('file:///original.heic');
  const bytes = await image.encodeJpeg(SIZE, 0.7);

  image.release();

  return { bytes, context, imageRef, outputFile };
}

it('returns a JPEG of the requested size and quality', async () => {
  const { bytes, context, imageRef } = await encodePhoto();

  expect(context.resize).toHaveBeenCalledWith(SIZE);
  expect(imageRef.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect([...bytes]).toEqual([1, 2, 3]);
});

it("deletes the manipulator's output file", async () => {
  const { outputFile } = await encodePhoto();

  expect(outputFile.exists).toBe(false);
});

it('releases the original and the resized bitmap', async () => {
  const { imageRef } = await encodePhoto();

  expect(imageRef.release).toHaveBeenCalledTimes(2);
});
