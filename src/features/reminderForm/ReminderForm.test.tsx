import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { buildPlanItemId } from '@/domain/planItems';
import { buildCourse, getDateFromToday } from '@test/builders';
import { createReminderFixture } from '@test/reminderSteps';
import { renderApp, waitUntilSynced } from '@test/renderApp';
import { pressButton, pressRadio } from '@test/screenSteps';

async function submitForm(name = 'Set reminder') {
  await pressButton(name);
  await screen.findByRole('heading', { name: 'Settings' });
}

describe('a new reminder', () => {
  it('asks for permission when it is saved', async () => {
    const { device, notifier, scheduler } = await createReminderFixture('undetermined');
    await renderApp(device, '/reminder/new');

    await submitForm();

    expect(notifier.promptCount).toBe(1);
    await waitFor(() =>
      expect(scheduler.listPending()[0]?.title).toBe('50 points to go this year'),
    );
  });

  it('is saved and shows "Notifications off" when permission is refused', async () => {
    const { user, device, notifier, scheduler } = await createReminderFixture('undetermined');
    notifier.promptResult = 'denied';
    await renderApp(device, '/reminder/new');

    await submitForm();
    await waitUntilSynced(device);

    expect(screen.getByRole('button', { name: /^Collect points/ })).toHaveTextContent(
      /Notifications off/,
    );
    expect(await user.listRecords('reminders')).toHaveLength(1);
    expect(scheduler.calls).toEqual([]);
  });

  it('repeats study time on the chosen weekday and hour', async () => {
    const { device, scheduler } = await createReminderFixture();
    await renderApp(device, '/reminder/new');

    await pressRadio('Study time');
    await pressRadio('Thu');
    await pressButton('Time: 19:00');
    await pressRadio('Hours: 07');
    await pressButton('Done');
    await submitForm();

    await waitFor(() => expect(scheduler.listPending()).toHaveLength(60));
    const times = scheduler.listPending().map(({ firesAt }) => format(firesAt, 'EEEE HH:mm'));
    expect(new Set(times)).toEqual(new Set(['Thursday 07:00']));
  });

  it('sets a break 45 minutes ahead by default', async () => {
    const { device, scheduler } = await createReminderFixture();
    const startedAt = new Date();
    await renderApp(device, '/reminder/new');

    await pressRadio('Take a break');
    await submitForm();

    await waitFor(() => expect(scheduler.listPending()).toHaveLength(1));
    expect(scheduler.fireDue(addMinutes(startedAt, 44))).toEqual([]);
    expect(scheduler.fireDue(addMinutes(new Date(), 45))).toMatchObject([
      { title: 'Time for a break' },
    ]);
  });

  it('shows the next time as the start date changes', async () => {
    const { device } = await createReminderFixture();
    const startDate = getDateFromToday(20);
    await renderApp(device, '/reminder/new');

    fireEvent.changeText(await screen.findByLabelText('Starts on'), startDate);

    const expected = new RegExp(`^${format(parseISO(startDate), 'EEE, d MMM')}.*, 10:00$`);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it.each([
    [getDateFromToday(-1), 'Choose a time in the future'],
    ['31.02.2031', 'Enter day, month and year, like 15.03.2024'],
    ['01.01.1999', 'Choose a year from 2000 to 2099'],
  ])('rejects a break on %s', async (date, expected) => {
    const { device } = await createReminderFixture();
    await renderApp(device, '/reminder/new');
    await pressRadio('Take a break');
    await pressRadio('Once');

    fireEvent.changeText(screen.getByLabelText('Date'), date);
    await pressButton('Set reminder');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('stays open with the error when device storage is full', async () => {
    const { device } = await createReminderFixture();
    await renderApp(device, '/reminder/new');
    await pressRadio('Study time');
    device.services.storage.capacityBytes = 0;

    await pressButton('Set reminder');

    expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Study time' })).toBeChecked();
  });
});

describe('a course reminder', () => {
  it('takes one tap when the course is given', async () => {
    const { server, user, device, scheduler } = await createReminderFixture();
    const [course] = await server.importCourses([buildCourse({ startDate: getDateFromToday(4) })]);
    await renderApp(device, `/reminder/new?personId=${user.person.id}&courseId=${course.id}`);
    await screen.findByText('Tomorrow, 09:00');

    await submitForm();

    await waitFor(() => expect(scheduler.listPending()).toHaveLength(1));
    expect(scheduler.fireDue(new Date(`${getDateFromToday(1)}T09:00`))).toMatchObject([
      { title: 'A course starts in 3 days', body: course.title },
    ]);
  });

  it("opens the course's existing reminder", async () => {
    const { server, device, addReminder } = await createReminderFixture();
    const [course] = await server.importCourses([buildCourse()]);
    await addReminder({ type: 'upcomingCourse', courseId: course.id });

    await renderApp(device, `/reminder/new?courseId=${course.id}`);

    expect(await screen.findByRole('button', { name: 'Delete reminder' })).toBeOnTheScreen();
  });

  it('is not duplicated when its course is picked again', async () => {
    const { server, user, device, addReminder } = await createReminderFixture();
    const [course] = await server.importCourses([buildCourse()]);
    const { id } = await addReminder({
      type: 'upcomingCourse',
      courseId: course.id,
      enabled: false,
    });
    await renderApp(device, '/reminder/new');

    await pressRadio('Upcoming course');
    await pressButton('Course: Choose a course');
    await pressButton(new RegExp(course.title));
    await submitForm();
    await waitUntilSynced(device);

    expect(await user.listRecords('reminders')).toMatchObject([{ id, enabled: true }]);
  });

  it('requires a course', async () => {
    const { device } = await createReminderFixture();
    await renderApp(device, '/reminder/new');

    await pressRadio('Upcoming course');
    await pressButton('Set reminder');

    expect(await screen.findByText('Choose the course to be reminded about')).toBeOnTheScreen();
  });

  it('cannot be set for a course that has started', async () => {
    const { server, device } = await createReminderFixture();
    const [course] = await server.importCourses([buildCourse({ startDate: getDateFromToday(-1) })]);

    await renderApp(device, `/reminder/new?courseId=${course.id}`);

    expect(await screen.findByText('The course has already started')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set reminder' })).toBeDisabled();
  });

  it('can be set for a dropped course after it returns to the plan', async () => {
    const { server, user, device } = await createReminderFixture();
    const [{ id: courseId }] = await server.importCourses([
      buildCourse({ startDate: getDateFromToday(4) }),
    ]);
    const personId = user.person.id;
    const id = buildPlanItemId(personId, courseId);
    await user.putRecords('plan', [{ id, personId, courseId, position: 0, status: 'dropped' }]);
    await renderApp(device, `/reminder/new?courseId=${courseId}`);

    await pressButton('Return to plan');

    expect(await screen.findByText('Tomorrow, 09:00')).toBeOnTheScreen();
  });
});

describe('an existing reminder', () => {
  it('keeps its first date when the period changes', async () => {
    const { user, device, addReminder } = await createReminderFixture();
    const { id } = await addReminder({ type: 'points', rule: '2026-01-31T10:00/P1M' });
    await renderApp(device, `/reminder/${id}`);

    await pressRadio('Every 3 months');
    await submitForm('Save');
    await waitUntilSynced(device);

    expect(await user.listRecords('reminders')).toMatchObject([
      { id, rule: '2026-01-31T10:00/P3M' },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    const { user, device, addReminder } = await createReminderFixture();
    const { id } = await addReminder();
    await renderApp(device, `/reminder/${id}`);

    await pressButton('Delete reminder');
    await pressButton('Delete');
    await screen.findByText('No reminders yet');
    await waitUntilSynced(device);

    expect(await user.listRecords('reminders')).toEqual([]);
  });
});
