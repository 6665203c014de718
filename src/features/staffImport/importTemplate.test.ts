import { type ImportKind, parseImportFile } from '@/api/imports';
import { createI18n } from '@/lib/i18n/createI18n';
import type { Language } from '@/lib/i18n/languages';
import { startFakeServer } from '@test/startFakeServer';

import { buildImportTemplate } from './importTemplate';

const FILLED_ROWS: [ImportKind, Language, string][] = [
  ['people', 'en', 'Anna Petrova,Pharmacy,Secondary,15.03.2024,,Dispensary,0042,30,150,72'],
  ['people', 'ru', 'Петрова Анна;Фармация;Среднее;;14.03.2029;Аптека;0042;;;'],
  ['credits', 'en', 'Anna Petrova,0042,Drug storage,Course,144,20.04.2025,College,0012'],
  ['credits', 'ru', ';0042;Хранение лекарств;Мероприятие;6;20.04.2025;;'],
];

it.each(FILLED_ROWS)('imports the filled %s template in %s', async (kind, language, row) => {
  const server = await startFakeServer();
  const { http } = await server.createUser('hr');
  const t = createI18n(language).getFixedT(language, 'staffImport');
  const body = new FormData();

  body.append('file', new Blob([buildImportTemplate(kind, t, language), row]));

  expect(await parseImportFile(http, kind, body, {})).toMatchObject({
    rows: [{ employeeNumber: '0042' }],
    errors: [],
    ignoredColumns: [],
  });
});
