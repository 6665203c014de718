import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCourse, buildPerson, getDateFromToday } from '@test/builders';
import { createReminderFixture, returnToForeground } from '@test/reminderSteps';
import { renderApp, setOnline, waitUntilSynced } from '@test/renderApp';
import { pressButton, pressRadio } from '@test/screenSteps';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

describe('reminders', () => {
  it('shows the rule and the next time', async () => {
    const { device, addReminder } = await createReminderFixture();
    await addReminder();

    await renderApp(device, '/settings');

    expect(await screen.findByText('Every week at 19:00')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow, 19:00')).toBeOnTheScreen();
  });

  it('cancels a reminder that is switched off', async () => {
    const { device, scheduler, addReminder } = await createReminderFixture();
    await addReminder();
    await renderApp(device, '/settings');
    await waitFor(() => expect(scheduler.listPending()).toHaveLength(60));

    await userEvent.press(await screen.findByRole('switch', { name: 'Study time', checked: true }));

    await waitFor(() => expect(scheduler.listPending()).toEqual([]));
  });

  it('syncs a reminder that is switched off', async () => {
    const { user, device, addReminder } = await createReminderFixture();
    await addReminder();
    await renderApp(device, '/settings');

    await userEvent.press(await screen.findByRole('switch', { name: 'Study time', checked: true }));
    await screen.findByText('Off');
    await waitUntilSynced(device);

    expect(await user.listRecords('reminders')).toMatchObject([{ enabled: false }]);
  });

  it('restarts an elapsed break when it is switched on', async () => {
    const { device, scheduler, addReminder } = await createReminderFixture();
    await addReminder({ type: 'break', rule: `${getDateFromToday(-1)}T12:00` });
    await renderApp(device, '/settings');

    await userEvent.press(
      await screen.findByRole('switch', { name: 'Take a break', checked: false }),
    );

    await waitFor(() =>
      expect(scheduler.listPending()).toMatchObject([{ title: 'Time for a break' }]),
    );
  });

  it('schedules a reminder that is switched on offline, and marks it Pending', async () => {
    const { device, scheduler, addReminder } = await createReminderFixture();
    await addReminder({ enabled: false });
    await renderApp(device, '/settings');
    const reminderSwitch = await screen.findByRole('switch');
    await setOnline(device, false);

    await userEvent.press(reminderSwitch);

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    await waitFor(() => expect(scheduler.listPending()).toHaveLength(60));
  });

  it('marks a change to a reminder that another device deleted as Failed', async () => {
    const { user, device, addReminder } = await createReminderFixture();
    const { id } = await addReminder();
    await renderApp(device, '/settings');
    const reminderSwitch = await screen.findByRole('switch');
    await setOnline(device, false);
    await user.deleteRecord('reminders', id);

    await userEvent.press(reminderSwitch);
    await setOnline(device, true);

    expect(await screen.findByText('This was deleted on another device')).toBeOnTheScreen();
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  it('says why a course reminder will not fire', async () => {
    const { server, device, addReminder } = await createReminderFixture();
    const [course] = await server.importCourses([buildCourse()]);
    await addReminder({ type: 'upcomingCourse', courseId: course.id });
    await server.archiveCourse(course.code);

    await renderApp(device, '/settings');

    expect(await screen.findByText('The course is archived')).toBeOnTheScreen();
  });

  it("lists only the active person's reminders for HR", async () => {
    const { user, device, addReminder } = await createReminderFixture();
    const colleague = buildPerson({ displayLabel: 'Igor Sokolov' });
    await user.http.put('/account', { role: 'hr' });
    await user.putRecords('people', [colleague]);
    await addReminder();
    await addReminder({ personId: colleague.id, type: 'points' });
    await renderApp(device, '/settings');

    await pressButton(/^Switch person/);
    await pressRadio(/Igor Sokolov/);

    expect(await screen.findByRole('switch', { name: 'Collect points' })).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Study time' })).toBeNull();
  });
});

describe('permission', () => {
  it('links to system settings when it is denied', async () => {
    const { device } = await createReminderFixture('denied');
    await renderApp(device, '/settings');

    await pressButton('Open system settings');

    expect(screen.getByText('Notifications off')).toBeOnTheScreen();
    expect(device.services.systemSettings.openCount).toBe(1);
  });

  it('starts the saved reminders once it is granted in system settings', async () => {
    const { device, notifier, scheduler, addReminder } = await createReminderFixture('denied');
    await addReminder();
    await renderApp(device, '/settings');
    await screen.findAllByText('Notifications off');

    notifier.permission = 'granted';
    await returnToForeground();

    await screen.findByText('Allowed on this phone');
    await waitFor(() => expect(scheduler.listPending()).toHaveLength(60));
  });

  it('offers the prompt on a new device that already has reminders', async () => {
    const { device, scheduler, addReminder } = await createReminderFixture('undetermined');
    await addReminder();
    await renderApp(device, '/settings');

    await pressButton('Allow notifications');

    await waitFor(() => expect(scheduler.listPending()).toHaveLength(60));
  });

  it('does not prompt before the first reminder', async () => {
    const { device, notifier } = await createReminderFixture('undetermined');

    await renderApp(device, '/settings');
    await screen.findByText("We'll ask when you add a reminder");

    expect(notifier.promptCount).toBe(0);
  });
});

describe('account', () => {
  it.each([
    ['specialist', /^Switch to an HR account/, 'hr'],
    ['hr', /^Switch to a specialist account/, 'specialist'],
  ])('changes the role %s with one person', async (role, name, expected) => {
    const { user, device } = await createReminderFixture();
    await user.http.put('/account', { role });
    await renderApp(device, '/settings');

    await pressButton(name);
    await pressButton('Switch');

    await waitFor(async () => expect((await user.http.get('/account')).data.role).toBe(expected));
  });

  it('offers HR with two people the staff profiles and no role change', async () => {
    const { user, device } = await createReminderFixture();
    await user.http.put('/account', { role: 'hr' });
    await user.putRecords('people', [buildPerson()]);

    await renderApp(device, '/settings');

    expect(await screen.findByRole('button', { name: /^Staff profiles/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Switch to/ })).toBeNull();
  });

  it('offers a consultant only account deletion', async () => {
    const server = await startFakeServer();
    const device = await createTestDevice(server, await server.createUser('consultant'));

    await renderApp(device, '/settings');

    expect(await screen.findByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
    expect(screen.queryByText(/Reminders|Notifications|Switch to|Staff profiles/)).toBeNull();
  });
});
