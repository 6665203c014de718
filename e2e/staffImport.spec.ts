import { calculateCycleEnd } from '@/domain/cycle';
import { buildPerson, getDateFromToday } from '@test/builders';
import { createHrUser } from '@test/hrAccount';

import { downloadSharedFile } from './support/downloads';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/formControls';
import {
  buildCreditsWorkbook,
  buildStaffWorkbook,
  chooseImportFile,
  CLINIC_STAFF,
} from './support/staffFiles';

test('a 180-row Russian workbook goes from file to report', async ({ server, device, page }) => {
  test.slow();

  // Onboarding has created the first person, who is also in the workbook.
  const { name, cycleStart } = CLINIC_STAFF[0]!;
  const user = await createHrUser(server, [buildPerson({ displayLabel: name, cycleStart })]);

  await test.step('import the staff', async () => {
    await device.openAs(user, '/staff');
    await clickButton(page, 'Add or import');
    await page.getByRole('button', { name: /^Import staff/ }).click();
    await chooseImportFile(page, buildStaffWorkbook());
    await page.getByRole('radio', { name: 'Secondary' }).click();
    expect(await user.listRecords('people')).toHaveLength(1);
    await clickButton(page, 'Import 180 rows');
    await expect(page.getByText('Added: 179. Changed: 1.')).toBeVisible();
  });

  await test.step('import their credits', async () => {
    await clickButton(page, 'Import their past credits');
    await chooseImportFile(page, buildCreditsWorkbook());
    await clickButton(page, 'Import 150 rows');
    await clickButton(page, 'See who is at risk');
    await expect(page.getByRole('checkbox', { name: /: 30$/ })).toHaveCount(6);
    await device.waitUntilSynced();
    expect(await user.listRecords('people')).toHaveLength(180);
  });

  const csv = await test.step('share the report', async () => {
    await clickButton(page, 'Staff report');

    const pdf = await downloadSharedFile(page, 'Share PDF');
    const { content } = await downloadSharedFile(page, 'Share CSV');
    const lines = content.toString().trim().split('\r\n').slice(1);
    const actualRows = lines.map((line) => line.split(',').slice(0, 4).join());
    const expectedRows = CLINIC_STAFF.map((member) =>
      [
        member.name,
        member.status,
        Math.max(0, 250 - member.points),
        calculateCycleEnd(member.cycleStart),
      ].join(),
    );

    expect(actualRows.sort()).toEqual(expectedRows.sort());
    expect(pdf.name).toBe(`staff-report-${getDateFromToday()}.pdf`);
    expect(pdf.content.toString().match(/\/MediaBox/g)?.length).toBeGreaterThan(5);

    return content;
  });

  await test.step('importing any of the files again changes nothing', async () => {
    await page.goto('/staff/import');
    await chooseImportFile(page, buildStaffWorkbook());
    await expect(page.getByLabel('Same: 180')).toBeVisible();

    await chooseImportFile(page, csv, 'Change file');
    await expect(page.getByText(/^Columns not imported: Status/)).toBeVisible();
    await expect(page.getByLabel('Same: 180')).toBeVisible();

    await page.goto('/staff/import?kind=credits');
    await chooseImportFile(page, buildCreditsWorkbook());
    await expect(page.getByLabel('Same: 150')).toBeVisible();
  });
});
