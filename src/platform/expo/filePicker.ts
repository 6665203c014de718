import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { CameraPermissionError, type FilePicker } from '@/platform/files';

export const filePicker: FilePicker = {
  takePhoto: async () => {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();

    if (!granted) {
      throw new CameraPermissionError();
    }

    try {
      return listAssetUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      throw isPermissionRejection(error) ? new CameraPermissionError() : error;
    }
  },

  // The system's photo picker runs outside the app and needs no permission.
  pickPhotos: async (maxCount) =>
    listAssetUris(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
      }),
    ),

  recoverPhotos: async () => {
    const result = await ImagePicker.getPendingResultAsync();

    if (result && 'code' in result) {
      throw new Error(`the image picker failed with ${result.code}: ${result.message}`);
    }

    return listAssetUris(result);
  },

  pickDocument: async (contentTypes) => {
    const result = await getDocumentAsync({ type: [...contentTypes], copyToCacheDirectory: true });
    const asset = result.assets?.[0];

    return (
      asset && {
        uri: asset.uri,
        name: asset.name,
        contentType: asset.mimeType ?? 'application/octet-stream',
        sizeBytes: asset.size ?? new File(asset.uri).size,
      }
    );
  },
};

// Up to Android 9, `launchCameraAsync` also asks for the storage permission.
function isPermissionRejection(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

function listAssetUris(result: ImagePicker.ImagePickerResult | null): string[] {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}
