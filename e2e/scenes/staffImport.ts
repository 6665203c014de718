import { buildPerson } from '@test/builders';
import { createHrUser } from '@test/hrAccount';

import { buildPrefixPattern, t } from '../support/appTexts';
import { clickButton } from '../support/formControls';
import { test } from '../support/scenes';
import { buildStaffWorkbook, chooseImportFile } from '../support/staffFiles';

const people = ['Anna Petrova', 'Igor Sokolov', 'Maria Kim'].map((displayLabel) =>
  buildPerson({ displayLabel, cycleStart: '2022-03-15' }),
);

function buildCsv(...lines: string[]) {
  return Buffer.from(lines.join('\n'), 'latin1');
}

function buildPeopleCsv(...lines: string[]) {
  return buildCsv('Name,Specialty,Cycle start,Department,Phone', ...lines);
}

test('staff import: from the start to the result', async ({
  server,
  device,
  page,
  captureScene,
}) => {
  test.slow();
  await device.openAs(await createHrUser(server, people), '/staff/import');
  await page.getByText(t('staffImport:template.action')).waitFor();
  await captureScene('import-start');

  await chooseImportFile(
    page,
    buildPeopleCsv(
      'Elena Volkova,Pharmacy,08.11.2023,,',
      'Anna Petrova,Cardiology,01.12.2026,,',
      'Igor Sokolov,Cardiology,15.04.2022,,',
    ),
  );
  await page.getByRole('radio', { name: t('common:educationLevel.secondary') }).click();
  await captureScene('import-questions');

  const fileWithErrors = buildPeopleCsv(
    'Anna Petrova,Neurology,15.03.2022,Stroke unit,101',
    'Igor Sokolov,Cardiology,15.03.2022,,102',
    'Pavel Orlov,Surgery,31.02.2024,,103',
    'Olga Lebedeva,Cardiologist,01.02.2024,,105',
    'Elena Volkova,Pediatrics,08.11.2023,Outpatients,104',
  );

  await chooseImportFile(page, fileWithErrors, t('staffImport:changeFile'));
  await page.getByText(t('staffImport:errors.invalid_date')).waitFor();
  await captureScene('import-preview');

  await clickButton(page, t('staffImport:footer.save', { count: 2 }));
  await captureScene('import-skip-confirmation');

  await clickButton(page, t('staffImport:skip.confirm'));
  await page.getByText(t('staffImport:done.title')).waitFor();
  await captureScene('import-done');

  await clickButton(page, t('staffImport:done.importCredits'));
  await chooseImportFile(
    page,
    buildCsv(
      'Name,Title,Kind,Points,Date',
      'Anna Petrova,Acute Stroke Care,Course,144,20.04.2025',
      `Maria Kim,${'Emergency cardiology forum '.repeat(10).slice(0, 250)},,6,11.10.2020`,
      'Oleg Smirnov,Acute Stroke Care,Course,144,20.04.2025',
    ),
  );
  await page.getByText(t('staffImport:errors.unknown_person')).waitFor();
  await captureScene('import-credits-preview');
});

test('staff import: a file that needs an answer or is refused', async ({
  server,
  device,
  page,
  captureScene,
}) => {
  const existingPeople = Array.from({ length: 25 }, () => buildPerson());

  test.slow();
  await device.openAs(await createHrUser(server, existingPeople), '/staff/import');
  await chooseImportFile(page, buildCsv('Name,Specialty', 'Anna Petrova,Surgery'));
  await page.getByText(t('staffImport:unusableFile')).waitFor();
  await captureScene('import-file-error');

  await chooseImportFile(page, buildStaffWorkbook(), t('staffImport:chooseAnother'));
  await page.getByText(t('staffImport:overLimit'), { exact: true }).waitFor();
  await captureScene('import-over-limit');

  await chooseImportFile(
    page,
    buildPeopleCsv('\xca\xe8\xec,Surgery,03/04/2024,,'),
    t('staffImport:changeFile'),
  );
  await page.getByText(t('staffImport:encoding.title')).waitFor();
  await captureScene('import-encoding');

  await page
    .getByRole('button', { name: buildPrefixPattern(t('staffImport:encoding.windows-1251.label')) })
    .click();
  await page.getByText(t('staffImport:dateOrder.dmy.label')).waitFor();
  await captureScene('import-date-order');
});

test('staff import: connection states', async ({ server, device, page, captureScene }) => {
  await device.openAs(await createHrUser(server, people), '/staff/import?kind=credits');
  await page.getByText(t('staffImport:template.action')).waitFor();
  await device.setOnline(false);
  await captureScene('import-offline');

  await device.setOnline(true);
  device.setServerReachable(false);
  await chooseImportFile(page, buildPeopleCsv());
  await page.getByText(t('staffImport:sendFailed')).waitFor();
  await captureScene('import-send-failed');

  await page.route('**/imports/*', () => undefined);
  await clickButton(page, t('common:actions.retry'));
  await captureScene('import-reading');
});
