import { openSettings } from 'expo-linking';

import type { FileServices } from '@/platform/files';

import { decodeImage } from './decodeImage';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';

export const fileServices: FileServices = {
  filePicker,
  fileStore,
  decodeImage,
  openSystemSettings: openSettings,
};
