import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { zip } from 'react-native-zip-archive';

import { createExpoExporter } from './exporter';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-zip-archive', () => ({ zip: jest.fn(), BEST_SPEED: 1 }));

const DOCUMENT = { html: '<p>Сводка</p>', page: { width: 595, height: 842, margin: 42 } };

const exporter = createExpoExporter();
let sharedFile: { name: string; text: string; mimeType?: string } | undefined;

function listFileNames(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((item) => (item instanceof Directory ? listFileNames(item) : item.name));
}

async function shareCsv(name: string) {
  const directory = await exporter.createDirectory();

  await directory.writeText(name, 'Дата');
  await directory.shareFile(name, 'text/csv');
  await directory.deleteFiles();
}

beforeEach(async () => {
  await exporter.deleteAllFiles();
  sharedFile = undefined;

  jest.mocked(shareAsync).mockImplementation(async (uri, options) => {
    const file = new File(uri);

    sharedFile = { name: file.name, text: await file.text(), mimeType: options?.mimeType };
  });

  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'printed.pdf');

    file.write(options?.html ?? '');

    return { uri: file.uri, numberOfPages: 1 };
  });

  jest.mocked(zip).mockImplementation(async (source, target) => {
    new File(target).write(
      listFileNames(new Directory(String(source)))
        .sort()
        .join(),
    );

    return target;
  });
});

it('shares a text file under its name and type', async () => {
  await shareCsv('staff.csv');

  expect(sharedFile).toEqual({ name: 'staff.csv', text: 'Дата', mimeType: 'text/csv' });
});

it('prints with the page size and margins of the document', async () => {
  const directory = await exporter.createDirectory();

  await directory.writePdf('portfolio.pdf', DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: DOCUMENT.html,
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
});

it('leaves no second copy of a printed file', async () => {
  const directory = await exporter.createDirectory();

  await directory.writePdf('portfolio.pdf', DOCUMENT);

  expect(listFileNames(Paths.cache)).toEqual(['portfolio.pdf']);
});

it('archives written and copied files', async () => {
  const sourceFile = new File(Paths.document, 'photo.jpg');
  const directory = await exporter.createDirectory();
  sourceFile.write('photo');

  await directory.copyFile('certificates/001.jpg', sourceFile.uri);
  await directory.writeText('entries.csv', 'Дата');
  await directory.writeArchive('portfolio.zip', new AbortController().signal);
  await directory.shareFile('portfolio.zip', 'application/zip');

  expect(sharedFile).toMatchObject({ name: 'portfolio.zip', text: '001.jpg,entries.csv' });
});

it('keeps the source of a copy', async () => {
  const sourceFile = new File(Paths.document, 'photo.jpg');
  const directory = await exporter.createDirectory();
  sourceFile.write('photo');

  await directory.copyFile('certificates/001.jpg', sourceFile.uri);

  expect(sourceFile.exists).toBe(true);
});

it('keeps only the latest shared file, and only on Android', async () => {
  await shareCsv('first.csv');
  await shareCsv('second.csv');

  expect(listFileNames(Paths.cache)).toEqual(Platform.select({ android: ['second.csv'], ios: [] }));
});

it('deletes shared files and interrupted exports on request', async () => {
  const interruptedDirectory = await exporter.createDirectory();

  await interruptedDirectory.writeText('entries.csv', 'Дата');
  await shareCsv('staff.csv');
  await exporter.deleteAllFiles();

  expect(listFileNames(Paths.cache)).toEqual([]);
});
