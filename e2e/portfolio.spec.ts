import { createEntryWithCertificate } from '@test/attachments';
import { JPEG_CONTENT, PDF_CONTENT } from '@test/fakes/files';
import { createSpecialistWithEntries } from '@test/specialistWithEntries';

import { downloadArchive } from './support/downloads';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/formControls';

test('the archive holds each file of entries with the same title and date', async ({
  server,
  device,
  page,
}) => {
  const user = await server.createSpecialist();

  await createEntryWithCertificate(user, PDF_CONTENT);
  await createEntryWithCertificate(user, PDF_CONTENT);
  await device.openAs(user, '/portfolio');

  const archive = await downloadArchive(page, 'Share ZIP');
  const certificatePaths = archive.paths.filter((path) => path.startsWith('certificates/'));

  expect(certificatePaths.map(archive.readBytes)).toEqual([PDF_CONTENT, PDF_CONTENT]);
});

test('the summary is an A4 PDF with a page for the photo', async ({ server, device, page }) => {
  const user = await server.createSpecialist();

  await createEntryWithCertificate(user, JPEG_CONTENT);
  await device.openAs(user, '/portfolio');

  const pdfSource = (await downloadArchive(page, 'Share ZIP')).readText('portfolio.pdf');

  expect(pdfSource.match(/\/MediaBox \[0 0 59[45]\S* 84[12]\S*\]/g)).toHaveLength(2);
  expect(pdfSource.match(/\/Subtype \/Image/g)).toHaveLength(1);
});

test('the table keeps Cyrillic, formulas and markup as text', async ({ server, device, page }) => {
  const entries = ['<b>', '=1+1', 'Школа кардиологов'].map((title) => ({ title }));

  await device.openAs(await createSpecialistWithEntries(server, entries), '/portfolio');

  const table = (await downloadArchive(page, 'Share ZIP')).readText('entries.csv');
  const rows = table.trim().split('\r\n');

  expect(rows.map((row) => row.split(',')[1])).toEqual([
    'Title',
    '<b>',
    "'=1+1",
    'Школа кардиологов',
  ]);
});

test('a missing file is named on the screen and in the archive', async ({
  server,
  device,
  page,
}) => {
  const user = await server.createSpecialist();
  const { title } = await createEntryWithCertificate(user);

  await device.openAs(user, '/portfolio');
  await clickButton(page, 'Share ZIP');

  const archive = await downloadArchive(page, 'Share anyway');

  expect(archive.readText('missing-files.txt')).toContain(title);
  await expect(page.getByText(title)).toContainText('not uploaded yet');
});
