import { buildCourse, buildReminder, getDateFromToday } from '@test/builders';

import { expect, test } from './support/fixtures';
import { listScheduledReminders, setNotifierPermission } from './support/notifications';

test('acceptance check 8: a reminder for a course in 3 days fires at 09:00', async ({
  page,
  server,
  device,
}) => {
  const [course] = await server.importCourses([buildCourse({ startDate: getDateFromToday(3) })]);
  const today = getDateFromToday();
  const notification = page.getByTestId('notification');
  await page.clock.install({ time: new Date(`${today}T08:00`) });
  await device.openAs(await server.createSpecialist(), '/catalog');

  await page.getByRole('button', { name: course.title }).first().click();
  await page.getByRole('button', { name: 'Remind me' }).click();
  await expect(page.getByText('Today, 09:00')).toBeVisible();
  await page.getByRole('button', { name: 'Set reminder' }).click();
  await expect(page.getByRole('button', { name: 'Mark completed' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.clock.setFixedTime(new Date(`${today}T08:59:59`));
  await page.clock.runFor(2000);
  await expect(notification).toBeHidden();

  await page.clock.setFixedTime(new Date(`${today}T09:00`));
  await expect(notification).toHaveText(`A course starts in 3 days${course.title}`);

  await notification.click();
  await expect(page).toHaveURL(`/course/${course.id}`);
});

test('a reminder is saved and marked when notifications are denied', async ({
  page,
  server,
  device,
}) => {
  const user = await server.createSpecialist();
  await setNotifierPermission(page, 'denied');
  await device.openAs(user, '/settings');

  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByRole('button', { name: 'Set reminder' }).click();

  await expect(page.getByRole('button', { name: /^Collect points/ })).toContainText(
    'Notifications off',
  );
  await device.waitUntilSynced();
  expect(await user.listRecords('reminders')).toMatchObject([{ type: 'points', enabled: true }]);
});

test('a reminder keeps its local time after the device changes time zone', async ({
  page,
  server,
  device,
}) => {
  const user = await server.createSpecialist();
  const date = getDateFromToday(3);
  const devTools = await page.context().newCDPSession(page);
  const getNextTime = async () =>
    (await listScheduledReminders(page))[0]?.notifications[0]?.firesAt;
  await user.putRecords('reminders', [
    buildReminder({ personId: user.person.id, rule: `${date}T19:00/P1W` }),
  ]);
  await setNotifierPermission(page, 'granted');
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Moscow' });
  await device.openAs(user, '/settings');
  await expect.poll(getNextTime).toBe(Date.parse(`${date}T19:00+03:00`));

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Vladivostok' });
  await page.reload();

  await expect.poll(getNextTime).toBe(Date.parse(`${date}T19:00+10:00`));
});
