import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { darkPalette } from '@/lib/theme/palettes';
import { buildPerson } from '@test/builders';
import { renderApp, setOnline } from '@test/renderApp';
import { pressButton, pressRadio } from '@test/screenSteps';
import { setUpSpecialist } from '@test/setUpSpecialist';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice, type TestDevice } from '@test/testDevice';

async function openSpecialistProfile() {
  const { device } = await setUpSpecialist({ cycleStart: '2024-03-15' });

  await renderApp(device, '/profile');
  await screen.findByText('Olga Lebedeva');

  return device;
}

async function renamePersonOffline(device: TestDevice) {
  await setOnline(device, false);
  await pressButton('Edit profile');
  await userEvent.paste(await screen.findByLabelText('Full name'), 'Olga Orlova');
  await pressButton('Save');
}

it("shows the person's specialty, level, cycle start and targets", async () => {
  await openSpecialistProfile();

  expect(screen.getByText('Cardiology')).toBeOnTheScreen();
  expect(screen.getByText('Higher education')).toBeOnTheScreen();
  expect(screen.getByText('Cycle start: 15 Mar 2024')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cycle target: 250')).toBeOnTheScreen();
});

it('counts pending changes in the sync row', async () => {
  const device = await openSpecialistProfile();

  await renamePersonOffline(device);

  expect(await screen.findByText('Pending: 1')).toBeOnTheScreen();
});

it('names the count of unsent changes before sign-out', async () => {
  const device = await openSpecialistProfile();
  await renamePersonOffline(device);

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change hasn't been sent and will be lost/)).toBeOnTheScreen();
});

it('stays signed in when sign-out is cancelled', async () => {
  await openSpecialistProfile();

  await pressButton('Sign out');
  await pressButton('Cancel');

  expect(await screen.findByText('Olga Lebedeva')).toBeOnTheScreen();
});

it('applies the dark theme', async () => {
  await openSpecialistProfile();

  await pressButton(/^Theme/);
  await pressRadio('Dark');

  expect(await screen.findByText('Olga Lebedeva')).toHaveStyle({ color: darkPalette.colors.text });
});

it('opens the explanation of who sees the data', async () => {
  await openSpecialistProfile();

  await pressButton(/^Privacy/);

  expect(await screen.findByRole('heading', { name: 'Who sees it' })).toBeOnTheScreen();
});

it('shows HR the count of staff profiles', async () => {
  const server = await startFakeServer();
  const user = await server.createUser('hr');
  await user.putRecords('people', [buildPerson(), buildPerson()]);

  await renderApp(await createTestDevice(server, user), '/profile');

  expect(await screen.findByText('2 of 200 profiles')).toBeOnTheScreen();
});

it('shows a consultant no accreditation links', async () => {
  const server = await startFakeServer();
  const user = await server.createUser('consultant');

  await renderApp(await createTestDevice(server, user), '/profile');
  await screen.findByText('Accreditation consultant');

  expect(screen.queryByText('Readiness')).not.toBeOnTheScreen();
});

it('opens one screen for a double tap on a row', async () => {
  await openSpecialistProfile();
  const row = screen.getByRole('button', { name: /privacy/i });

  act(() => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});
