import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { BEST_SPEED, zip } from 'react-native-zip-archive';

import type { ExportDirectory, Exporter, ExportMimeType, PrintDocument } from '@/platform/exporter';

import { deleteIfPresent } from './deleteIfPresent';

export function createExpoExporter(): Exporter {
  const rootDirectory = new Directory(Paths.cache, 'exports');

  return {
    createDirectory: async () => createExportDirectory(rootDirectory),
    deleteAllFiles: async () => deleteIfPresent(rootDirectory),
  };
}

function createExportDirectory(rootDirectory: Directory): ExportDirectory {
  const directory = new Directory(rootDirectory, randomUUID());
  const contentDirectory = new Directory(directory, 'content');
  const sharedDirectory = new Directory(rootDirectory, 'shared');

  function prepareFile(path: string): File {
    const file = new File(contentDirectory, path);

    file.parentDirectory.create({ intermediates: true, idempotent: true });

    return file;
  }

  return {
    writeText: async (path, text) => prepareFile(path).write(text),
    copyFile: async (path, sourceUri) => new File(sourceUri).copy(prepareFile(path)),

    writePdf: async (path, document) => {
      const pdfFile = await printDocument(document);

      await pdfFile.move(prepareFile(path));
    },

    writeArchive: async (path, signal) => {
      // The archive is built outside contentDirectory, or it would contain itself.
      const archiveFile = new File(directory, 'archive.zip');

      // zip() strips `file://` but does not decode percent escapes.
      await zip(decodeURIComponent(contentDirectory.uri), decodeURIComponent(archiveFile.uri), {
        compressionLevel: BEST_SPEED,
        signal,
      });
      await archiveFile.move(prepareFile(path));
    },

    shareFile: (path, mimeType) =>
      shareFile(new File(contentDirectory, path), mimeType, sharedDirectory),
    deleteFiles: async () => deleteIfPresent(directory),
  };
}

async function printDocument({ html, page }: PrintDocument): Promise<File> {
  const { uri } = await printToFileAsync({
    html,
    width: page.width,
    height: page.height,
    // iOS takes its margins from this option, and Android from the document's @page rule.
    margins: { top: page.margin, right: page.margin, bottom: page.margin, left: page.margin },
    // Android's WebView otherwise scales the text by the system font size.
    textZoom: 100,
  });

  return new File(uri);
}

async function shareFile(
  file: File,
  mimeType: ExportMimeType,
  sharedDirectory: Directory,
): Promise<void> {
  const sharedFile = new File(sharedDirectory, file.name);

  deleteIfPresent(sharedDirectory);
  sharedDirectory.create();
  await file.move(sharedFile);
  await shareAsync(sharedFile.uri, { mimeType });

  // On Android the receiving app may read the file after shareAsync resolves.
  if (Platform.OS === 'ios') {
    deleteIfPresent(sharedDirectory);
  }
}
