import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { openPdf } from './openPdf';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = new File(Paths.document, 'certificate.pdf');

afterEach(() => jest.restoreAllMocks());

it('gives an Android viewer read access through a content URI', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openPdf(file.uri);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: file.contentUri,
    type: 'application/pdf',
    flags: 1,
  });
});

it('opens the share sheet on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await openPdf(file.uri);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, { UTI: 'com.adobe.pdf' });
});
