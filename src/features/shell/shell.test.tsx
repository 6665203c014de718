import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { startFakeServer } from '@test/startFakeServer';
import { startSpecialistDevice } from '@test/startSpecialistDevice';
import { createTestDevice } from '@test/testDevice';

import { createDevClient } from '../../../dev/devClient';

async function createSpecialistDevice() {
  const server = await startFakeServer();

  return createTestDevice(server, await server.createSpecialist());
}

it('does not send a returning user with an empty cache to Onboarding while offline', async () => {
  const device = await createSpecialistDevice();
  device.setOnline(false);

  await renderApp(device);

  expect(await screen.findByText("Couldn't load your account")).toBeOnTheScreen();
});

it('recovers when the device storage is unreadable at first', async () => {
  const device = await createSpecialistDevice();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(device.services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(device, '/sync');

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

it('offers a user who has become a consultant no action on their cached person', async () => {
  const { app, server, user, device } = await startSpecialistDevice();
  app.session.close();
  await createDevClient(server.url).createSession(user.email, 'consultant');

  await renderApp(device, '/profile');
  await screen.findByText('Accreditation consultant');

  expect(screen.queryByRole('button', { name: 'Edit profile' })).toBeNull();
});

it('opens a screen once after a double tap', async () => {
  await renderApp(await createSpecialistDevice(), '/points');
  const addButton = await screen.findByRole('button', { name: 'Add credit' });

  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(await screen.findAllByLabelText('Title', { includeHiddenElements: true })).toHaveLength(1);
});
