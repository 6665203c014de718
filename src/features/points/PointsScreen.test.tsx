import { screen, userEvent } from '@testing-library/react-native';

import {
  buildCreditEntry,
  buildPerson,
  buildPreviousCycle,
  getDateFromToday,
} from '@test/builders';
import { renderApp } from '@test/renderApp';
import { renderAsSpecialist } from '@test/renderAsSpecialist';
import { pressButton, pressRadio } from '@test/screenSteps';
import { setUpSpecialist } from '@test/setUpSpecialist';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice, startDataLayer } from '@test/testDevice';

async function renderWithQueuedEntry({ completedOn = getDateFromToday(), isOnline = true }) {
  const { user, device } = await setUpSpecialist();
  const { recordWriter, syncScheduler, session } = await startDataLayer(device);

  device.setOnline(isOnline);
  await recordWriter.createRecords('credits', [
    buildCreditEntry({ personId: user.person.id, points: 12, completedOn }),
  ]);
  await syncScheduler.requestSync();
  await session.close();
  await renderApp(device, '/points');
}

it('totals the points by kind', async () => {
  await renderAsSpecialist('/points', [
    { kind: 'program', points: 18 },
    { kind: 'event', points: 12 },
  ]);

  expect(await screen.findByText('Olga Lebedeva · 30 earned this cycle')).toBeOnTheScreen();
  expect(screen.getByLabelText('Courses: 18 pts')).toBeOnTheScreen();
  expect(screen.getByLabelText('Events: 12 pts')).toBeOnTheScreen();
});

it('describes a bar of the chart as text', async () => {
  await renderAsSpecialist('/points', [{ kind: 'event', points: 12 }]);

  const name = /^Year 1, .*: 12 of 50 points, 0 from courses and 12 from events$/;

  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

it('lists entries under their cycle years, newest first', async () => {
  const entries = [
    { title: 'Older entry', completedOn: getDateFromToday(-390) },
    { title: 'Newer entry' },
  ];

  await renderAsSpecialist('/points', entries, { cycleStart: getDateFromToday(-400) });
  await screen.findByText('Older entry');

  const texts = screen.getAllByText(/^(Year \d|\w+er entry)$/).map((node) => node.props.children);

  expect(texts.slice(-4)).toEqual(['Year 2', 'Newer entry', 'Year 1', 'Older entry']);
});

it('lists an entry outside every cycle as not counted', async () => {
  await renderAsSpecialist('/points', [{ completedOn: getDateFromToday(-31) }]);

  expect(await screen.findByRole('button', { name: /12 points.*Not counted$/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Events: 0 pts')).toBeOnTheScreen();
});

it('counts a Pending entry', async () => {
  await renderWithQueuedEntry({ isOnline: false });

  expect(await screen.findByRole('button', { name: /12 points.*Pending$/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Events: 12 pts')).toBeOnTheScreen();
});

it('lists a Failed entry without counting it', async () => {
  await renderWithQueuedEntry({ completedOn: getDateFromToday(5) });

  expect(await screen.findByRole('button', { name: /Failed, Not counted$/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Events: 0 pts')).toBeOnTheScreen();
});

it('shows an earlier cycle against its own target', async () => {
  await renderAsSpecialist('/points', [{ points: 7, completedOn: getDateFromToday(-31) }], {
    previousCycles: [buildPreviousCycle()],
  });

  await userEvent.press(await screen.findByRole('radio', { checked: false }));

  expect(screen.getByText('Olga Lebedeva · 7 earned that cycle')).toBeOnTheScreen();
  expect(await screen.findByText('7/36')).toBeOnTheScreen();
});

it('shows only the entries of the person whom HR selects', async () => {
  const server = await startFakeServer();
  const user = await server.createUser('hr');
  const anna = buildPerson({ displayLabel: 'Anna' });
  const igor = buildPerson({ displayLabel: 'Igor' });

  await user.putRecords('people', [anna, igor]);
  await user.putRecords('credits', [
    buildCreditEntry({ personId: anna.id, title: 'Wound care' }),
    buildCreditEntry({ personId: igor.id, points: 4 }),
  ]);
  await renderApp(await createTestDevice(server, user), '/points');

  await pressButton(/Anna|Igor/);
  await pressRadio(/Igor/);

  expect(await screen.findByText('Igor · 4 earned this cycle')).toBeOnTheScreen();
  expect(screen.queryByText('Wound care')).not.toBeOnTheScreen();
});

it('renders only the rows near the viewport', async () => {
  await renderAsSpecialist('/points', Array(300).fill({ title: 'Webinar' }));

  expect((await screen.findAllByText('Webinar')).length).toBeLessThan(50);
});

it('opens the entry form from the empty state', async () => {
  await renderAsSpecialist('/points');

  await pressButton('Record training');

  expect(await screen.findByLabelText('Completed on')).toBeOnTheScreen();
});

it('opens an entry from its row', async () => {
  await renderAsSpecialist('/points', [{ title: 'Webinar' }]);

  await pressButton(/^Webinar/);

  expect(await screen.findByDisplayValue('Webinar')).toBeOnTheScreen();
});

it.each([
  [30, /^The cycle starts on/],
  [-2000, /^The cycle ended on/],
])('explains a cycle that starts %i days from today', async (dayCount, expected) => {
  await renderAsSpecialist('/points', [], { cycleStart: getDateFromToday(dayCount) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
