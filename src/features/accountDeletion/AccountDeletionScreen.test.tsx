import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCreditEntry } from '@test/builders';
import { createReminderFixture, returnToForeground } from '@test/reminderSteps';
import { renderApp, setOnline } from '@test/renderApp';
import { pressButton } from '@test/screenSteps';
import { setUpSpecialist } from '@test/setUpSpecialist';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

async function requestDeletion(dialogButtonName: string) {
  await userEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Delete account');
  await pressButton(dialogButtonName);
}

it('counts the records, and a shared certificate once', async () => {
  const { user, device } = await setUpSpecialist();
  const overrides = {
    personId: user.person.id,
    certificateUri: `/files/${device.services.createId()}`,
  };
  await user.putRecords(
    'credits',
    Array.from({ length: 3 }, () => buildCreditEntry(overrides)),
  );

  await renderApp(device, '/delete-account');
  await screen.findByText('What will be deleted');

  expect(screen.root).toHaveTextContent(/Profiles1Credit entries3Certificates and scans1/);
});

it('offers the portfolio export', async () => {
  const { device } = await setUpSpecialist();
  await renderApp(device, '/delete-account');

  await pressButton('Export portfolio');

  expect(await screen.findByRole('heading', { name: /^Portfolio/ })).toBeOnTheScreen();
});

it('requires the acknowledgement', async () => {
  const { device } = await setUpSpecialist();

  await renderApp(device, '/delete-account');

  expect(await screen.findByRole('button', { name: 'Delete account' })).toBeDisabled();
});

it('keeps the account when the dialog is declined', async () => {
  const { user, device } = await setUpSpecialist();
  await renderApp(device, '/delete-account');

  await requestDeletion('Keep account');

  expect(await screen.findByRole('button', { name: 'Delete account' })).toBeEnabled();
  expect(await user.listRecords('people')).toHaveLength(1);
});

it('deletes the account on the server', async () => {
  const { user, device } = await setUpSpecialist();
  await renderApp(device, '/delete-account');

  await requestDeletion('Delete forever');
  await screen.findByText('Account deleted');

  await expect(user.listRecords('people')).rejects.toMatchObject({ code: 'account_deleted' });
});

it('clears the device after the deletion', async () => {
  const { user, device, scheduler, addReminder } = await createReminderFixture();
  await addReminder();
  await renderApp(device, '/delete-account');
  await waitFor(() => expect(scheduler.listPending()).toHaveLength(60));

  await requestDeletion('Delete forever');
  await screen.findByText('Account deleted');

  expect((await device.services.storage.listKeys()).join()).not.toContain(user.userId);
  expect(scheduler.listPending()).toEqual([]);
});

it('cancels the notifications after another device deletes the account', async () => {
  const { user, device, scheduler, addReminder } = await createReminderFixture();
  await addReminder();
  await renderApp(device, '/settings');
  await waitFor(() => expect(scheduler.listPending()).toHaveLength(60));

  await user.http.delete('/account');
  await returnToForeground();
  await screen.findByText('Account deleted');

  expect(scheduler.listPending()).toEqual([]);
});

it('cannot delete while offline', async () => {
  const { device } = await setUpSpecialist();
  await renderApp(device, '/delete-account');
  await userEvent.press(await screen.findByRole('checkbox'));

  await setOnline(device, false);

  expect(screen.getByText('Connect to the internet to delete your account.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

it('shows the error and allows a retry when the server is unreachable', async () => {
  const { device } = await setUpSpecialist();
  await renderApp(device, '/delete-account');
  await screen.findByRole('checkbox');
  device.setServerReachable(false);

  await requestDeletion('Delete forever');

  expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeEnabled();
});

it('tells a consultant that articles and replies stay', async () => {
  const server = await startFakeServer();
  const device = await createTestDevice(server, await server.createUser('consultant'));

  await renderApp(device, '/delete-account');

  expect(await screen.findByText('Your articles and replies')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export portfolio' })).toBeNull();
});
