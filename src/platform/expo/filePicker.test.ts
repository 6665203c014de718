import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { CameraPermissionError } from '@/platform/files';

import { filePicker } from './filePicker';

jest.mock('expo-image-picker');
jest.mock('expo-document-picker');

const imagePicker = jest.mocked(ImagePicker);

function buildResult(...uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 4000, height: 3000 })) };
}

function setCameraPermission(granted: boolean) {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.PermissionResponse);
}

it('rejects when the camera permission is denied', async () => {
  setCameraPermission(false);

  await expect(filePicker.takePhoto()).rejects.toBeInstanceOf(CameraPermissionError);
});

it("rejects when Android 9's storage permission is denied", async () => {
  setCameraPermission(true);
  imagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );

  await expect(filePicker.takePhoto()).rejects.toBeInstanceOf(CameraPermissionError);
});

it('returns no photo when the camera is cancelled', async () => {
  setCameraPermission(true);
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.takePhoto()).toEqual([]);
});

it('lets the user select several photos', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult('file:///1', 'file:///2'));

  expect(await filePicker.pickPhotos(50)).toEqual(['file:///1', 'file:///2']);
  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 50 }),
  );
});

it.each([
  [buildResult('file:///1'), ['file:///1']],
  [null, []],
])('recovers the pending result %j', async (result, expected) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await filePicker.recoverPhotos()).toEqual(expected);
});

it('describes a picked document', async () => {
  const asset = { uri: 'file:///1', name: 'a.pdf', mimeType: 'application/pdf', size: 9 };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });

  expect(await filePicker.pickDocument(['application/pdf'])).toEqual({
    uri: 'file:///1',
    name: 'a.pdf',
    contentType: 'application/pdf',
    sizeBytes: 9,
  });
});
