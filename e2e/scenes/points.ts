import { buildPreviousCycle, getDateFromToday } from '@test/builders';
import { createSpecialistWithEntries } from '@test/specialistWithEntries';

import { t } from '../support/appTexts';
import { clickButton, fillFields } from '../support/formControls';
import { LONG_TITLE } from '../support/longTitle';
import { test } from '../support/scenes';
import { scrollToEnd } from '../support/scrolling';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  for (const role of ['specialist', 'hr']) {
    test(`points of the ${role} login`, async ({ device, page, captureScene }) => {
      await device.openAs({ email: `${role}@pentad.example` }, '/points');
      await page.getByText(t('points:chart.title')).waitFor();
      await captureScene(`points-${role}`);
    });
  }
});

test('points: empty, Pending and Failed', async ({ server, device, page, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/points');
  await page.getByText(t('points:emptyCycle.title')).waitFor();
  await captureScene('points-empty');

  // A device whose clock is ahead saves a date that the server rejects.
  await device.setOnline(false);
  await page.clock.setSystemTime(`${getDateFromToday(5)}T12:00:00`);
  await page.reload();
  await clickButton(page, t('points:addEntry'));
  await fillFields(page, {
    [t('credits:fields.title')]: 'National Cardiology Congress',
    [t('credits:fields.points')]: '12',
  });
  await clickButton(page, t('common:actions.save'));
  await page.getByText(t('sync:pending'), { exact: true }).waitFor();
  await captureScene('points-offline');

  await device.setOnline(true);
  await page.getByText(t('sync:failed'), { exact: true }).waitFor();
  await captureScene('points-failed');
});

test('points: an earlier cycle and uncounted entries', async ({
  server,
  device,
  page,
  captureScene,
}) => {
  const user = await createSpecialistWithEntries(
    server,
    [
      { title: LONG_TITLE, kind: 'program', points: 50, completedOn: getDateFromToday(-60) },
      { points: 24, completedOn: getDateFromToday(-90) },
      { points: 1, completedOn: getDateFromToday(-1700) },
      { title: 'Hypertension Update', points: 6, completedOn: getDateFromToday(-2000) },
    ],
    { previousCycles: [buildPreviousCycle()] },
  );

  await device.openAs(user, '/points');
  await page.getByRole('radio', { checked: false }).click();
  await captureScene('points-earlier-cycle');

  await scrollToEnd(page);
  await captureScene('points-not-counted');
});

for (const [name, dayCount] of [
  ['not-started', 40],
  ['ended', -1900],
] as const) {
  test(`points: a cycle that is ${name}`, async ({ server, device, page, captureScene }) => {
    await device.openAs(
      await server.createSpecialist({ cycleStart: getDateFromToday(dayCount) }),
      '/points',
    );
    await page.getByText(t('points:emptyCycle.title')).waitFor();
    await captureScene(`points-${name}`);
  });
}
