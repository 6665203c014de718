import type { CreditEntry } from '@/domain/models';
import { buildPreviousCycle, getDateFromToday } from '@test/builders';
import { createSpecialistWithEntries } from '@test/specialistWithEntries';

import { buildPrefixPattern, t } from '../support/appTexts';
import { clickButton, fillFields } from '../support/formControls';
import { test } from '../support/scenes';
import { scrollToEnd } from '../support/scrolling';

const STATUS_SCENES = [
  { name: 'no-records', elapsedDays: 1200, entryCount: 0, kind: 'event' },
  { name: 'behind', elapsedDays: 800, entryCount: 2, kind: 'event' },
  { name: 'at-risk', elapsedDays: 1780, entryCount: 5, kind: 'program' },
  { name: 'complete', elapsedDays: 1600, entryCount: 7, kind: 'program' },
  { name: 'expired', elapsedDays: 1900, entryCount: 6, kind: 'program' },
] as const;

for (const { name, elapsedDays, entryCount, kind } of STATUS_SCENES) {
  test(`readiness: ${name}`, async ({ server, device, page, captureScene }) => {
    const entry: Partial<CreditEntry> = { kind, points: 36, completedOn: getDateFromToday(-300) };
    const user = await createSpecialistWithEntries(server, Array(entryCount).fill(entry), {
      cycleStart: getDateFromToday(-elapsedDays),
    });

    await device.openAs(user, '/readiness');
    await page.getByText(t('readiness:checklist.title')).waitFor();
    await captureScene(`readiness-${name}`);
  });
}

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('readiness and a new cycle', async ({ device, page, captureScene }) => {
    await device.openAs({ email: 'specialist@pentad.example' }, '/readiness');
    await page.getByText(t('readiness:checklist.title')).waitFor();
    await captureScene('readiness-on-track');

    await scrollToEnd(page);
    await captureScene('readiness-certificates');

    await page.getByRole('button', { name: buildPrefixPattern(t('cycle:startNew')) }).click();
    await page.getByText(t('cycle:form.resultTitle')).waitFor();
    await captureScene('cycle-new');

    await fillFields(page, { [t('cycle:form.dateLabel')]: '01.01.2020' });
    await clickButton(page, t('cycle:startNew'));
    await captureScene('cycle-new-error');

    await clickButton(page, t('common:today'));
    await clickButton(page, t('cycle:startNew'));
    await page.getByRole('alertdialog').waitFor();
    await captureScene('cycle-new-confirmation');
  });
});

test('a full cycle history', async ({ server, device, page, captureScene }) => {
  const previousCycles = Array.from({ length: 20 }, (_, index) => ({
    ...buildPreviousCycle(),
    startDate: `${2000 + index}-01-01`,
    endDate: `${2000 + index}-12-31`,
  }));

  await device.openAs(await server.createSpecialist({ previousCycles }), '/cycle/new');
  await page.getByText(t('cycle:form.limitTitle')).waitFor();
  await captureScene('cycle-limit');
});
