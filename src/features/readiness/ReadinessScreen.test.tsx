import { screen } from '@testing-library/react-native';

import { getDateFromToday } from '@test/builders';
import { renderAsSpecialist } from '@test/renderAsSpecialist';
import { pressButton } from '@test/screenSteps';

it('states what each target lacks', async () => {
  await renderAsSpecialist('/readiness', [
    { kind: 'program', points: 36 },
    { kind: 'event', points: 4 },
  ]);

  expect(await screen.findByText('40 of 250 · 210 missing')).toBeOnTheScreen();
  expect(screen.getByText('36 of 72 · 36 missing')).toBeOnTheScreen();
});

it('asks for no pace once the targets are met', async () => {
  await renderAsSpecialist('/readiness', [{ kind: 'program', points: 50 }], {
    cycleTarget: 50,
    programTarget: 36,
  });

  expect(await screen.findByText('Targets met')).toBeOnTheScreen();
  expect(screen.queryByText(/a month$/)).not.toBeOnTheScreen();
});

it('opens an entry that lacks a certificate', async () => {
  await renderAsSpecialist('/readiness', [{ title: 'Webinar' }]);

  await pressButton(/^Webinar/);

  expect(await screen.findByDisplayValue('Webinar')).toBeOnTheScreen();
});

it('lists further entries without a certificate on request', async () => {
  await renderAsSpecialist('/readiness', Array(5).fill({ title: 'Webinar' }));

  await pressButton('Show more');

  expect(screen.getAllByText('Webinar')).toHaveLength(5);
});

it('opens the form of earlier training without a date', async () => {
  await renderAsSpecialist('/readiness', [], { cycleStart: getDateFromToday(-800) });

  await pressButton('Add earlier training');

  expect(await screen.findByLabelText('Completed on')).toHaveDisplayValue('');
});

it('says to file now after the filing date', async () => {
  await renderAsSpecialist('/readiness', [], { cycleStart: getDateFromToday(-1780) });

  expect(await screen.findByText(/^File now/)).toBeOnTheScreen();
});

it('offers a new cycle after the cycle ends', async () => {
  await renderAsSpecialist('/readiness', [], { cycleStart: getDateFromToday(-2000) });

  await pressButton('Start new cycle');

  expect(await screen.findByLabelText('New cycle starts on')).toBeOnTheScreen();
});
