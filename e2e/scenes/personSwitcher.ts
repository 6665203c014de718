import { clickButton } from '../support/formControls';
import { test } from '../support/scenes';

test.use({ hasSampleData: true });

test("the switcher on a person's screens", async ({ device, page, captureScene }) => {
  const screens = [
    { name: 'readiness', link: /^Readiness/ },
    { name: 'education', link: /^Education history/ },
    { name: 'portfolio', link: /^Portfolio export/ },
  ];

  await device.openAs({ email: 'hr@pentad.example' }, '/profile');

  for (const { name, link } of screens) {
    await page.getByRole('button', { name: link }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
    await captureScene(`${name}-hr`);
    await clickButton(page, 'Back');
  }
});
