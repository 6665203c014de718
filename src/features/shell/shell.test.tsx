import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { renderAsSpecialist } from '@test/renderAsSpecialist';
import { pressButton } from '@test/screenSteps';
import { setUpSpecialist } from '@test/setUpSpecialist';
import { startSpecialistDevice } from '@test/startSpecialistDevice';

import { createDevClient } from '../../../dev/devClient';

it('does not send a returning user with an empty cache to Onboarding while offline', async () => {
  const { device } = await setUpSpecialist();
  device.setOnline(false);

  await renderApp(device);

  expect(await screen.findByText("Couldn't load your account")).toBeOnTheScreen();
});

it('recovers when the device storage is unreadable at first', async () => {
  const { device } = await setUpSpecialist();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(device.services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(device, '/sync');

  await pressButton('Try again');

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
  await renderAsSpecialist('/points');
  const addButton = await screen.findByRole('button', { name: 'Add credit' });

  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(await screen.findAllByLabelText('Title', { includeHiddenElements: true })).toHaveLength(1);
});
