import { ApiError } from '@/api/apiError';
import type { CreditEntry, EducationRecord } from '@/domain/models';
import { buildPortfolio, listPortfolioPeriods } from '@/domain/portfolio';
import { createI18n } from '@/lib/i18n/createI18n';
import type { Language } from '@/lib/i18n/languages';
import { openArchive } from '@test/archive';
import { buildCreditEntry, buildEducationRecord, buildPerson } from '@test/builders';
import { FakeExporter } from '@test/fakes/exporter';
import { createFakeFileServices, JPEG_CONTENT, PDF_CONTENT } from '@test/fakes/files';

import { collectFiles } from './collectFiles';
import { type ExportContext, PORTFOLIO_NAMESPACES } from './exportContext';
import { exportPortfolio } from './exportPortfolio';

const TODAY = '2027-01-09';
const ANDROID_MAX_DOCUMENT_BYTES = 15 * 1024 * 1024;

const FILES: Record<string, Buffer | Error> = {
  '/files/photo': JPEG_CONTENT,
  '/files/pdf': PDF_CONTENT,
  '/files/damaged': Buffer.from('not an image'),
  '/files/not-uploaded': new ApiError('not found', 404),
  '/files/offline': new ApiError('network error'),
  '/files/storage-full': new Error('no space left on device'),
};

// Every other file URI refers to this photo.
const LARGE_PHOTO = Buffer.concat([JPEG_CONTENT, Buffer.alloc(150_000)]);

function createExport(
  entryOverrides: Partial<CreditEntry>[],
  { language = 'en', education = [] }: { language?: Language; education?: EducationRecord[] } = {},
) {
  const { fileStore, decodeImage } = createFakeFileServices();
  const exporter = new FakeExporter(fileStore);
  const controller = new AbortController();
  const person = buildPerson({ displayLabel: 'Ольга Лебедева', cycleStart: '2024-03-15' });
  const entries = entryOverrides.map((overrides) =>
    buildCreditEntry({ title: 'ЭКГ', completedOn: '2026-12-12', ...overrides }),
  );

  const context: ExportContext = {
    portfolio: buildPortfolio(person, listPortfolioPeriods(person, TODAY)[0], {
      entries,
      education,
    }),
    specialtyName: 'Кардиология',
    today: TODAY,
    language,
    t: createI18n(language).getFixedT(language, PORTFOLIO_NAMESPACES),
    services: { exporter, decodeImage },
    signal: controller.signal,
    onProgress: () => undefined,
    getFile: async (fileUri) => {
      const content = FILES[fileUri] ?? LARGE_PHOTO;

      if (content instanceof Error) {
        throw content;
      }

      return {
        uri: fileStore.addTemporaryFile(content),
        name: 'attachment',
        contentType: content === PDF_CONTENT ? 'application/pdf' : 'image/jpeg',
        sizeBytes: content.length,
      };
    },
  };

  async function exportArchive() {
    await exportPortfolio(context, await collectFiles(context));

    return openArchive(exporter.sharedFiles[0]!.content);
  }

  return { exporter, controller, exportArchive };
}

function countPhotos(markup: string) {
  return markup.split('<img').length - 1;
}

it('names the archive after the person, in ASCII', async () => {
  const { exporter, exportArchive } = createExport([{}]);

  await exportArchive();

  expect(exporter.sharedFiles).toMatchObject([
    { name: 'portfolio_olga-lebedeva_2027-01-09.zip', mimeType: 'application/zip' },
  ]);
});

it('holds the summary, the table and every attachment', async () => {
  const education = [buildEducationRecord({ scanUri: '/files/pdf' })];

  const archive = await createExport([{ certificateUri: '/files/photo' }], {
    education,
  }).exportArchive();

  expect(archive.paths).toEqual([
    'certificates/001_2026-12-12_ekg.jpg',
    'education/002_2012-06-28_general-medicine.pdf',
    'entries.csv',
    'portfolio.pdf',
  ]);
  expect(archive.paths.slice(0, 2).map(archive.readBytes)).toEqual([JPEG_CONTENT, PDF_CONTENT]);
});

it('writes a Russian table for Russian Excel', async () => {
  const entry = {
    provider: 'НИИ «Пульс»',
    documentNumber: '772401234567',
    certificateUri: '/files/photo',
  };

  const archive = await createExport([entry], { language: 'ru' }).exportArchive();

  expect(archive.readText('entries.csv').split('\r\n')).toEqual([
    '\uFEFFДата;Название;Тип;Баллы;Год цикла;Организатор;Номер документа;Файл',
    '2026-12-12;ЭКГ;Мероприятие;12;3;НИИ «Пульс»;"\t772401234567";certificates/001_2026-12-12_ekg.jpg',
    '',
  ]);
});

it('keeps the title =1+1 as text in the table', async () => {
  const archive = await createExport([{ title: '=1+1' }]).exportArchive();

  expect(archive.readText('entries.csv')).toContain("2026-12-12,'=1+1,Event,12");
});

it('keeps markup in any field as text in the summary', async () => {
  const text = '<b>"bold"';
  const fields = { title: text, provider: text, documentNumber: text };
  const entries = ['/files/photo', '/files/offline'].map((certificateUri) => ({
    ...fields,
    certificateUri,
  }));

  const summary = (await createExport(entries).exportArchive()).readText('portfolio.pdf');

  expect(summary).toContain('&lt;b&gt;&quot;bold&quot;');
  expect(summary).not.toContain('"bold"');
});

it.each([
  'Ольга Лебедева',
  'Кардиология',
  '15\u00a0Mar\u00a02026\u00a0– 14\u00a0Mar\u00a02027',
  '12 / 50',
  'ЭКГ',
  'General Medicine',
])('prints "%s" in the summary', async (expected) => {
  const archive = await createExport([{}], { education: [buildEducationRecord()] }).exportArchive();

  expect(archive.readText('portfolio.pdf')).toContain(expected);
});

it('keeps the certificates of two entries with the same title and date', async () => {
  const archive = await createExport([
    { certificateUri: '/files/a' },
    { certificateUri: '/files/b' },
  ]).exportArchive();

  expect(archive.paths.slice(0, 2)).toEqual([
    'certificates/001_2026-12-12_ekg.jpg',
    'certificates/002_2026-12-12_ekg.jpg',
  ]);
});

it('includes a certificate that split entries share once', async () => {
  const part = { certificateUri: '/files/photo', splitGroupId: 'group' };

  const archive = await createExport([part, part, part]).exportArchive();

  expect(archive.paths.filter((path) => path.endsWith('.jpg'))).toHaveLength(1);
  expect(countPhotos(archive.readText('portfolio.pdf'))).toBe(1);
});

it('embeds a photo in its page', async () => {
  const archive = await createExport([{ certificateUri: '/files/large' }]).exportArchive();

  expect(archive.readText('portfolio.pdf')).toContain(`base64,${LARGE_PHOTO.toString('base64')}"`);
});

it('continues 120 photos in further PDFs that Android can print', async () => {
  const entries = Array.from({ length: 120 }, (_, index) => ({
    certificateUri: `/files/${index}`,
  }));

  const archive = await createExport(entries).exportArchive();

  const parts = ['portfolio.pdf', 'portfolio-2.pdf', 'portfolio-3.pdf'].map(archive.readBytes);

  expect(countPhotos(parts.join(''))).toBe(120);
  expect(Math.max(...parts.map((part) => part.length))).toBeLessThan(ANDROID_MAX_DOCUMENT_BYTES);
  expect(archive.readText('portfolio.pdf')).toContain('continue in portfolio-2.pdf');
});

it.each([
  ['/files/not-uploaded', 'ЭКГ (12\u00a0Dec\u00a02026): not uploaded yet'],
  ['/files/offline', 'ЭКГ (12\u00a0Dec\u00a02026): could not be downloaded'],
])('names the missing file %s in each document', async (certificateUri, expected) => {
  const archive = await createExport([{ certificateUri }]).exportArchive();

  expect(archive.readText('missing-files.txt')).toContain(expected);
  expect(archive.readText('portfolio.pdf')).toContain(expected);
  expect(archive.readText('entries.csv')).toContain(',missing\r\n');
});

it('names a damaged photo on its page', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  const archive = await createExport([{ certificateUri: '/files/damaged' }]).exportArchive();

  expect(archive.readText('portfolio.pdf')).toContain(
    'could not be printed. Its file is certificates/001_2026-12-12_ekg.jpg',
  );
});

it('fails when the device cannot store a download', async () => {
  const { exportArchive } = createExport([{ certificateUri: '/files/storage-full' }]);

  await expect(exportArchive()).rejects.toThrow('no space left');
});

it('deletes its files after sharing', async () => {
  const { exporter, exportArchive } = createExport([{ certificateUri: '/files/photo' }]);

  await exportArchive();

  expect(exporter.listStoredPaths()).toEqual([]);
});

it('shares and keeps nothing when cancelled during printing', async () => {
  const { exporter, controller, exportArchive } = createExport([{}]);

  exporter.onPrint = async () => controller.abort();

  await expect(exportArchive()).rejects.toThrow('cancelled');
  expect(exporter.sharedFiles).toEqual([]);
  expect(exporter.listStoredPaths()).toEqual([]);
});
