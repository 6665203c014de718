import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPreviousCycle } from '@test/builders';
import { waitUntilSynced } from '@test/renderApp';
import { renderAsSpecialist } from '@test/renderAsSpecialist';
import { pressButton } from '@test/screenSteps';

async function renderWithStartDate(typedDate: string) {
  const rendered = await renderAsSpecialist('/cycle/new', [{ completedOn: '2024-12-01' }], {
    cycleStart: '2020-03-15',
  });

  fireEvent.changeText(await screen.findByLabelText('New cycle starts on'), typedDate);

  return rendered;
}

it('keeps the old cycle, ending on the day before the new one', async () => {
  const { user, device } = await renderWithStartDate('01.11.2024');

  await pressButton('Start new cycle');
  await pressButton('Start cycle');
  await screen.findByText('New cycle started');
  await waitUntilSynced(device);

  expect(await user.listRecords('people')).toMatchObject([
    {
      cycleStart: '2024-11-01',
      previousCycles: [{ startDate: '2020-03-15', endDate: '2024-10-31' }],
    },
  ]);
});

it('restores the old cycle on Undo', async () => {
  const { user, device } = await renderWithStartDate('01.11.2024');

  await pressButton('Start new cycle');
  await pressButton('Start cycle');
  await pressButton('Undo');
  await waitUntilSynced(device);

  await waitFor(async () => {
    expect(await user.listRecords('people')).toMatchObject([
      { cycleStart: '2020-03-15', previousCycles: [] },
    ]);
  });
});

it.each([
  ['01.11.2024', '1 entry moves to the new cycle.'],
  ['01.01.2025', 'The current cycle ends early. It would have run until 14 Mar 2025.'],
  ['01.04.2025', 'Training dated 15–31 Mar 2025 counts toward neither cycle.'],
])('previews a start on %s: %s', async (typedDate, expected) => {
  await renderWithStartDate(typedDate);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  ['15.03.2020', /^Choose 16 Mar 2020 or later/],
  ['15.03.2099', /^Choose .* or earlier$/],
  ['31.02.2024', /^Enter day, month and year/],
])('refuses the start date %s', async (typedDate, expected) => {
  await renderWithStartDate(typedDate);

  await pressButton('Start new cycle');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('names the limit on earlier cycles', async () => {
  await renderAsSpecialist('/cycle/new', [], {
    previousCycles: Array(20).fill(buildPreviousCycle()),
  });

  expect(await screen.findByText('A profile keeps at most 20 earlier cycles.')).toBeOnTheScreen();
});
