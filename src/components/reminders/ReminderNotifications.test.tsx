import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildCourse, buildCreditEntry, buildPerson, getDateFromToday } from '@test/builders';
import { createReminderFixture, returnToForeground } from '@test/reminderSteps';
import { renderApp, restartApp } from '@test/renderApp';
import { pressButton, pressRadio } from '@test/screenSteps';

it('schedules a reminder that another device added, after the next sync', async () => {
  const { device, scheduler, addReminder } = await createReminderFixture();
  await renderApp(device, '/settings');
  await screen.findByText('No reminders yet');

  await addReminder();
  await returnToForeground();

  await waitFor(() => expect(scheduler.listPending()[0]?.title).toBe('Time to study'));
});

it('updates the stated shortfall after an entry is recorded', async () => {
  const { user, device, scheduler, addReminder } = await createReminderFixture();
  await addReminder({ type: 'points' });
  await renderApp(device, '/settings');
  await waitFor(() => expect(scheduler.listPending()[0]?.title).toBe('50 points to go this year'));

  await user.putRecords('credits', [buildCreditEntry({ personId: user.person.id, points: 12 })]);
  await returnToForeground();

  await waitFor(() => expect(scheduler.listPending()[0]?.title).toBe('38 points to go this year'));
});

it('translates the notifications and the channel when the language changes', async () => {
  const { device, scheduler, notifier, addReminder } = await createReminderFixture();
  await addReminder();
  await renderApp(device, '/profile');

  await pressButton(/^Language/);
  await pressRadio('Русский');

  await waitFor(() => expect(scheduler.listPending()[0]?.title).toBe('Пора учиться'));
  expect(notifier.channelName).toBe('Напоминания');
});

it('leaves a course notification untouched across a restart', async () => {
  const { server, device, scheduler, addReminder } = await createReminderFixture();
  const [course] = await server.importCourses([buildCourse()]);
  const rule = `${getDateFromToday()}T00:00`;
  const { id } = await addReminder({ type: 'upcomingCourse', courseId: course.id, rule });
  await renderApp(device, '/settings');
  await waitFor(() => expect(scheduler.listPending()).toHaveLength(1));

  await restartApp(device, '/settings');
  await screen.findByText(course.title);

  expect(scheduler.calls).toEqual([{ method: 'schedule', id }]);
});

it('opens the course of the notification that launched the app, above Plan', async () => {
  const { server, user, device, notifier } = await createReminderFixture();
  const [course] = await server.importCourses([buildCourse()]);

  notifier.tapNotification({ personId: user.person.id, href: `/course/${course.id}` });
  await renderApp(device);

  expect(await screen.findByRole('button', { name: 'Mark completed' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('tab', { name: 'Plan', selected: true })).toBeOnTheScreen();
});

it("opens Plan for the notification's person", async () => {
  const { user, device, notifier } = await createReminderFixture();
  const colleague = buildPerson({ displayLabel: 'Igor Sokolov', yearlyTarget: 36 });
  await user.http.put('/account', { role: 'hr' });
  await user.putRecords('people', [colleague]);
  await renderApp(device, '/profile');
  await screen.findByRole('tab', { name: 'Profile', selected: true });

  await act(async () => notifier.tapNotification({ personId: colleague.id, href: '/plan' }));

  expect(await screen.findByLabelText(/^Shortfall: 36 points/)).toBeOnTheScreen();
});

it('returns from a stacked screen to the existing tabs', async () => {
  const { user, device, notifier } = await createReminderFixture();
  await renderApp(device, '/profile');
  await pressButton(/^Settings/);
  await screen.findByText('No reminders yet');

  await act(async () => notifier.tapNotification({ personId: user.person.id, href: '/plan' }));

  expect(await screen.findByRole('tab', { name: 'Plan', selected: true })).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

it("ignores a tap on a deleted person's notification", async () => {
  const { device, notifier } = await createReminderFixture();
  await renderApp(device, '/settings');
  await screen.findByText('No reminders yet');

  await act(async () => notifier.tapNotification({ personId: buildPerson().id, href: '/plan' }));

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

it('closes an open sheet when a notification is tapped', async () => {
  const { user, device, notifier } = await createReminderFixture();
  await renderApp(device, '/profile');
  await pressButton(/^Language/);
  await screen.findByRole('radio', { name: 'Русский' });

  act(() => notifier.tapNotification({ personId: user.person.id, href: '/plan' }));

  expect(screen.queryByRole('radio', { name: 'Русский' })).not.toBeOnTheScreen();
});
