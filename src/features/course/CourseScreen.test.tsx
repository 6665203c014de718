import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Course } from '@/domain/models';
import { buildCourse, buildCreditEntry, getDateFromToday } from '@test/builders';
import { renderApp, waitUntilSynced } from '@test/renderApp';
import { pressButton } from '@test/screenSteps';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

async function setUpCourse(overrides?: Partial<Course>) {
  const server = await startFakeServer();
  const user = await server.createSpecialist();
  const [course] = await server.importCourses([buildCourse(overrides)]);

  async function openCourse(viewer: Parameters<typeof createTestDevice>[1] = user) {
    const device = await createTestDevice(server, viewer);

    await renderApp(device, `/course/${course.id}`);
    await screen.findByText(course.description);

    return device;
  }

  return { server, user, course, openCourse };
}

function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

describe('CourseScreen', () => {
  it('shows every field', async () => {
    const { course, openCourse } = await setUpCourse({
      startDate: '2031-02-08',
      endDate: '2031-02-12',
      format: 'mixed',
      city: 'Kazan',
      priceText: '4,500 ₽',
      specialtyIds: ['neurology', 'cardiology'],
    });

    await openCourse();

    for (const text of [
      course.title,
      course.provider,
      course.code,
      'Course · 18 points',
      '8–12 Feb 2031',
      'Mixed · Kazan',
      '4,500 ₽',
      'Cardiology',
      'Neurology',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('opens the registration link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { openCourse } = await setUpCourse({ registrationUrl: 'https://example.com/ecg' });

    await openCourse();
    await userEvent.press(screen.getByRole('link', { name: 'Register' }));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/ecg');
  });

  it('restores the same item when a removed course is added again', async () => {
    const { user, openCourse } = await setUpCourse();
    const device = await openCourse();

    for (const name of ['Add to plan', 'Remove from plan', 'Add to plan']) {
      await pressButton(name);
    }
    await screen.findByText('In plan');
    await waitUntilSynced(device);

    expect(await user.listRecords('plan')).toMatchObject([{ status: 'planned' }]);
  });

  it('refuses to record a completed course again', async () => {
    const { user, course, openCourse } = await setUpCourse();

    await user.putRecords('credits', [
      buildCreditEntry({ personId: user.person.id, courseId: course.id }),
    ]);
    await openCourse();
    await pressButton('Mark completed');

    expect(screen.getByText('Already recorded')).toBeVisible();
  });

  it('offers only "Mark completed" for an archived course', async () => {
    const { server, course, openCourse } = await setUpCourse();

    await server.archiveCourse(course.code);
    await openCourse();

    expect(['Mark completed', 'Add to plan', 'Remind me'].filter(queryButton)).toEqual([
      'Mark completed',
    ]);
  });

  it.each([
    [14, true],
    [-1, false],
  ])('for a start in %i days, offers a reminder: %s', async (dayCount, expected) => {
    const { openCourse } = await setUpCourse({ startDate: getDateFromToday(dayCount) });

    await openCourse();

    expect(queryButton('Remind me') !== null).toBe(expected);
  });

  it('offers a consultant no action that needs a person', async () => {
    const { server, openCourse } = await setUpCourse();

    await openCourse(await server.createUser('consultant'));

    expect(['Mark completed', 'Add to plan', 'Remind me'].filter(queryButton)).toEqual([]);
  });
});
