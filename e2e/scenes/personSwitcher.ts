import { buildPrefixPattern, t } from '../support/appTexts';
import { clickButton } from '../support/formControls';
import { test } from '../support/scenes';

test.use({ hasSampleData: true });

test("the switcher on a person's screens", async ({ device, page, captureScene }) => {
  const screens = [
    { name: 'readiness', link: buildPrefixPattern(t('profile:accreditation.readiness')) },
    { name: 'education', link: buildPrefixPattern(t('profile:accreditation.education')) },
    { name: 'portfolio', link: buildPrefixPattern(t('profile:accreditation.portfolio')) },
  ];

  await device.openAs({ email: 'hr@pentad.example' }, '/profile');

  for (const { name, link } of screens) {
    await page.getByRole('button', { name: link }).click();
    await page.getByRole('button', { name: t('common:actions.back'), exact: true }).waitFor();
    await captureScene(`${name}-hr`);
    await clickButton(page, t('common:actions.back'));
  }

  await page.getByRole('button', { name: t('person:switcher.label', { name: '' }) }).click();
  await captureScene('person-sheet');
});
