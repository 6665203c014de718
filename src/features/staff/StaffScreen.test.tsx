import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCourse, buildCreditEntry, buildPerson, getDateFromToday } from '@test/builders';
import { createHrUser } from '@test/hrAccount';
import { buildPlanItems } from '@test/planBuilders';
import { renderApp, setOnline, waitUntilSynced } from '@test/renderApp';
import { pressButton } from '@test/screenSteps';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

const anna = buildPerson({ displayLabel: 'Anna Petrova', department: 'Intensive care' });
const igor = buildPerson({ displayLabel: 'Igor Sokolov', cycleStart: getDateFromToday(-1750) });

async function setUpStaffTest(people = [anna, igor]) {
  const server = await startFakeServer();
  const [course] = await server.importCourses([
    buildCourse({ points: 72, startDate: getDateFromToday(-3) }),
  ]);
  const user = await createHrUser(server, people);
  const device = await createTestDevice(server, user);

  async function shareReport(buttonName: string) {
    const { sharedFiles } = device.services.exporter;

    await pressButton('Staff report');
    await pressButton(buttonName);
    await waitFor(() => expect(sharedFiles).toHaveLength(1));

    return sharedFiles[0]?.content.toString();
  }

  return { user, device, course, shareReport };
}

function listShownNames() {
  return screen.getAllByText(/^(Anna Petrova|Igor Sokolov)$/).map(({ props }) => props.children);
}

async function chooseCourseForEveryone(action: string) {
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton(action);
  await pressButton(/Clinical Electrocardiography/);
}

it('lists the most urgent person first', async () => {
  const { device } = await setUpStaffTest();

  await renderApp(device, '/staff');
  await screen.findByText('2 of 200 profiles');

  expect(listShownNames()).toEqual(['Igor Sokolov', 'Anna Petrova']);
});

it('filters the list by a status count', async () => {
  const { device } = await setUpStaffTest();
  await renderApp(device, '/staff');

  await userEvent.press(await screen.findByRole('checkbox', { name: 'At risk: 1' }));

  expect(listShownNames()).toEqual(['Igor Sokolov']);
});

it('searches by department', async () => {
  const { device } = await setUpStaffTest();
  await renderApp(device, '/staff');

  await userEvent.paste(await screen.findByLabelText('Search'), 'intensive');

  expect(listShownNames()).toEqual(['Anna Petrova']);
});

it('deletes a person after naming their records', async () => {
  const { user, device } = await setUpStaffTest();
  await user.putRecords('credits', [buildCreditEntry({ personId: igor.id })]);
  await renderApp(device, '/staff');

  await pressButton(/Igor Sokolov/);
  await pressButton('Delete profile');
  await screen.findByText(/This also deletes 1 credit entry/);
  await pressButton('Delete');
  await screen.findByText('1 of 200 profiles');
  await waitUntilSynced(device);

  expect(await user.listRecords('people')).toMatchObject([{ id: anna.id }]);
});

it('adds a course to the selected plans, and names who had it', async () => {
  const { user, device, course } = await setUpStaffTest();
  await user.putRecords('plan', buildPlanItems(anna.id, [course]));
  await renderApp(device, '/staff');

  await chooseCourseForEveryone('Add to plans');
  await screen.findByText('Added to 1 plan');
  await waitUntilSynced(device);

  expect(listShownNames()).toEqual(['Anna Petrova']);
  expect(await user.listRecords('plan')).toHaveLength(2);
});

it('records a split course only for those who lack it', async () => {
  const { user, device, course } = await setUpStaffTest();
  await user.putRecords('credits', [buildCreditEntry({ personId: anna.id, courseId: course.id })]);
  await renderApp(device, '/staff');

  await chooseCourseForEveryone('Record course');
  await pressButton('Record');
  await screen.findByText('Recorded for 1 person');
  await waitUntilSynced(device);

  const entries = await user.listRecords('credits');

  expect(entries.sort((first, second) => first.points - second.points)).toMatchObject([
    { personId: anna.id, points: 12 },
    { personId: igor.id, points: 22 },
    { personId: igor.id, points: 50, courseId: course.id, completedOn: course.endDate },
  ]);
});

it('marks the people whose entries were recorded offline as Pending', async () => {
  const { device } = await setUpStaffTest();
  await renderApp(device, '/staff');
  await chooseCourseForEveryone('Record course');
  await setOnline(device, false);

  await pressButton('Record');
  await pressButton('Done');

  expect(await screen.findAllByText('72/250')).toHaveLength(2);
  expect(screen.getAllByText('Pending')).toHaveLength(2);
});

it('keeps markup in a name as text in the PDF', async () => {
  const { device, shareReport } = await setUpStaffTest([{ ...anna, displayLabel: '<i>Anna' }]);
  await renderApp(device, '/staff');

  expect(await shareReport('Share PDF')).toContain('&lt;i&gt;Anna');
});

it('keeps a formula in a name as text in the CSV', async () => {
  const { device, shareReport } = await setUpStaffTest([{ ...anna, displayLabel: '=1+1' }]);
  await renderApp(device, '/staff');

  expect(await shareReport('Share CSV')).toContain("\r\n'=1+1,On track,250,");
});

it('sends a specialist to Settings', async () => {
  const server = await startFakeServer();

  await renderApp(await createTestDevice(server, await server.createSpecialist()), '/staff/import');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
