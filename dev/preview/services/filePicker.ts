import { CameraPermissionError, type FilePicker } from '@/platform/files';

/** The browser's file dialog replaces the camera, the photo library and the document picker. */
export const filePicker: FilePicker = {
  takePhoto: async () => {
    const permission = await navigator.permissions.query({ name: 'camera' });

    if (permission.state === 'denied') {
      throw new CameraPermissionError();
    }

    return pickPhotos(1);
  },

  pickPhotos,

  recoverPhotos: async () => [],

  pickDocument: async (contentTypes) => {
    const [file] = await openFileDialog(contentTypes.join(), false);

    return (
      file && {
        uri: URL.createObjectURL(file),
        name: file.name,
        contentType: file.type,
        sizeBytes: file.size,
      }
    );
  },
};

async function pickPhotos(maxCount: number): Promise<string[]> {
  const files = await openFileDialog('image/*', maxCount > 1);

  return files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
}

function openFileDialog(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');

  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);

  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
