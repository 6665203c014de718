import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCourse, buildCreditEntry, getDateFromToday } from '@test/builders';
import { buildPlanItems } from '@test/planBuilders';
import { renderApp, restartApp } from '@test/renderApp';
import { pressButton } from '@test/screenSteps';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

async function setUpCatalog() {
  const server = await startFakeServer();
  const user = await server.createSpecialist();
  const courses = await server.importCourses([
    buildCourse({ title: 'Heart School', startDate: getDateFromToday(3) }),
    buildCourse({ title: 'Lipid School', kind: 'event', startDate: getDateFromToday(20) }),
    buildCourse({
      title: 'Stroke School',
      specialtyIds: ['neurology'],
      format: 'mixed',
      startDate: getDateFromToday(40),
    }),
  ]);

  return { server, user, courses, device: await createTestDevice(server, user) };
}

async function openCatalog(url = '/catalog') {
  const { device } = await setUpCatalog();

  await renderApp(device, url);
  await screen.findByText('Heart School');

  return device;
}

async function expectTitles(expected: string[]) {
  await waitFor(() =>
    expect(screen.getAllByText(/ School$/).map((title) => title.props.children)).toEqual(expected),
  );
}

describe('filters', () => {
  it('searches by specialty name', async () => {
    await openCatalog();
    fireEvent.changeText(screen.getByLabelText('Search'), 'неврология');

    await expectTitles(['Stroke School']);
  });

  it("keeps the courses of the person's specialty", async () => {
    await openCatalog();
    await userEvent.press(screen.getByRole('checkbox', { name: 'For my specialty' }));

    await expectTitles(['Heart School', 'Lipid School']);
  });

  it('names the chosen format on its chip', async () => {
    await openCatalog();
    await pressButton('Format');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Mixed' }));
    await pressButton('Show 1 course');

    expect(await screen.findByRole('button', { name: 'Format: Mixed' })).toBeVisible();
  });

  it('applies a date preset', async () => {
    await openCatalog();
    await pressButton('Dates');
    await pressButton('Next 7 days');

    await expectTitles(['Heart School']);
  });

  it('refuses a period that ends before it starts', async () => {
    await openCatalog();
    await pressButton('Dates');
    fireEvent.changeText(await screen.findByLabelText('From'), '02.03.2031');
    fireEvent.changeText(screen.getByLabelText('Until'), '01.03.2031');
    await pressButton('Apply');

    expect(await screen.findByText("The end can't be before the start")).toBeOnTheScreen();
  });

  it("applies the kind in a link, for the person's specialty", async () => {
    await openCatalog('/catalog?kind=program');

    await expectTitles(['Heart School']);
  });

  it('resets a search that matches nothing', async () => {
    await openCatalog();
    fireEvent.changeText(screen.getByLabelText('Search'), 'dentistry');
    await pressButton('Reset filters');

    expect(await screen.findByText('3 courses')).toBeVisible();
  });
});

describe('rows', () => {
  it('labels planned and completed courses', async () => {
    const { user, device, courses } = await setUpCatalog();

    await user.putRecords('plan', buildPlanItems(user.person.id, [courses[0]]));
    await user.putRecords('credits', [
      buildCreditEntry({ personId: user.person.id, courseId: courses[1].id }),
    ]);
    await renderApp(device, '/catalog');

    expect(await screen.findByRole('button', { name: /Heart School/ })).toHaveTextContent(
      /In plan/,
    );
    expect(screen.getByRole('button', { name: /Lipid School/ })).toHaveTextContent(/Completed/);
  });
});

describe('offline', () => {
  it('shows the saved copy after a restart', async () => {
    const device = await openCatalog();

    screen.unmount();
    device.setOnline(false);
    await renderApp(device, '/catalog');

    expect(await screen.findByText('Saved copy')).toBeVisible();
    await expectTitles(['Heart School', 'Lipid School', 'Stroke School']);
  });

  it('marks the copy as saved when only the server is unreachable', async () => {
    const device = await openCatalog();

    device.setServerReachable(false);
    await restartApp(device, '/catalog');

    expect(await screen.findByText('Saved copy')).toBeVisible();
  });

  it('asks for a connection when nothing is downloaded', async () => {
    const device = await openCatalog();
    const { storage } = device.services;

    screen.unmount();
    device.setOnline(false);
    await storage.removeItems(
      (await storage.listKeys()).filter((key) => key.includes(':catalog:')),
    );
    await renderApp(device, '/catalog');

    expect(await screen.findByText("The catalog isn't on this phone yet")).toBeVisible();
  });
});
