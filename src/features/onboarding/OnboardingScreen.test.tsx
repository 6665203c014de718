import { screen, userEvent } from '@testing-library/react-native';

import { getDateFromToday } from '@test/builders';
import { fillPersonForm, searchSpecialties } from '@test/personFormSteps';
import { renderApp, setOnline, waitUntilSynced } from '@test/renderApp';
import { pressButton, pressRadio } from '@test/screenSteps';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

async function openOnboarding() {
  const server = await startFakeServer();
  const user = await server.createUser();
  const device = await createTestDevice(server, user);

  await renderApp(device);
  await screen.findByText('How will you use Pentad?');

  return { user, device };
}

async function submitForm() {
  await pressButton('Create plan');
}

it('creates the first person with the default targets', async () => {
  const { user, device } = await openOnboarding();
  await fillPersonForm(' Olga Lebedeva ', 'Cardiology');

  await submitForm();
  await screen.findByRole('tab', { name: 'Plan' });
  await waitUntilSynced(device);

  expect(await user.listRecords('people')).toMatchObject([
    {
      displayLabel: 'Olga Lebedeva',
      specialtyId: 'cardiology',
      educationLevel: 'higher',
      cycleStart: getDateFromToday(),
      yearlyTarget: 50,
      cycleTarget: 250,
      programTarget: 72,
    },
  ]);
});

it('saves the HR role', async () => {
  const { user, device } = await openOnboarding();
  await pressRadio(/I work in HR/);
  await fillPersonForm('Anna Petrova', 'Cardiology');

  await submitForm();
  await screen.findByRole('tab', { name: 'Plan' });
  await waitUntilSynced(device);

  expect((await user.http.get('/account')).data).toMatchObject({ role: 'hr', isNew: false });
});

it('opens Plan without waiting for the network', async () => {
  const { device } = await openOnboarding();
  await setOnline(device, false);
  await fillPersonForm('Olga Lebedeva', 'Cardiology');

  await submitForm();

  expect(await screen.findByRole('tab', { name: 'Plan' })).toBeSelected();
});

it('names each missing field', async () => {
  await openOnboarding();

  await submitForm();

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText('Choose a specialty')).toBeOnTheScreen();
  expect(screen.getByText('Enter a date')).toBeOnTheScreen();
});

it('lists only the specialties of the chosen level', async () => {
  await openOnboarding();
  await pressRadio('Secondary');

  await searchSpecialties('Cardiology');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('finds a specialty by its name in the other language', async () => {
  await openOnboarding();

  await searchSpecialties('кардиол');

  expect(await screen.findByRole('radio', { name: 'Cardiology' })).toBeOnTheScreen();
});

it('clears the specialty when the level changes', async () => {
  await openOnboarding();
  await fillPersonForm('Olga Lebedeva', 'Cardiology');

  await pressRadio('Secondary');
  await submitForm();

  expect(await screen.findByText('Choose a specialty')).toBeOnTheScreen();
});

it.each([
  [-800, /^Year 3 of 5, ends /],
  [30, /^The cycle starts /],
  [-2000, /^The cycle ended /],
])('previews a cycle that starts %i days from today', async (dayCount, expected) => {
  await openOnboarding();

  await userEvent.paste(screen.getByLabelText('Cycle start'), getDateFromToday(dayCount));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('shows a date typed as digits in words', async () => {
  await openOnboarding();

  await userEvent.type(screen.getByLabelText('Cycle start'), '15032024');

  expect(screen.getByLabelText('Cycle start')).toHaveDisplayValue('15 Mar 2024');
});

it('signs out without a profile', async () => {
  await openOnboarding();

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
