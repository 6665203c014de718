import { screen, userEvent } from '@testing-library/react-native';

import { saveCredentials } from '@/data/session/credentials';
import { renderApp } from '@test/renderApp';
import { pressButton, pressRadio } from '@test/screenSteps';
import { createWrongCode, readLatestCode, submitWrongCodes } from '@test/server/signInCodes';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

const EMAIL = 'olga@example.com';

async function openWelcome() {
  const server = await startFakeServer();
  const device = await createTestDevice(server);

  await renderApp(device);

  return { server, device };
}

async function submitEmail(email: string) {
  await userEvent.paste(await screen.findByLabelText('Email'), email);
  await pressButton('Send code');
}

async function openCodeEntry() {
  const context = await openWelcome();

  await submitEmail(EMAIL);
  await screen.findByText('Check your email');

  return context;
}

async function enterCode(code: string) {
  await userEvent.paste(screen.getByLabelText('Six-digit code'), code);
}

it('rejects a malformed email beside the field', async () => {
  await openWelcome();

  await submitEmail('olga@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an email like name@example.com',
  );
});

it('sends the code to the trimmed, lowercased email', async () => {
  const { server } = await openWelcome();

  await submitEmail(' Olga@Example.com ');

  expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  expect(await server.listMail(EMAIL)).toHaveLength(1);
});

it('keeps the typed email when the server is unreachable', async () => {
  const { device } = await openWelcome();
  device.setServerReachable(false);

  await submitEmail(EMAIL);

  expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

it('shows a timer in place of the resend button after a code is sent', async () => {
  await openCodeEntry();

  expect(screen.getByText(/^You can ask for a new code in \d:\d\d$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
});

it('returns to code entry when the previous code is still unused', async () => {
  await openCodeEntry();
  await pressButton('Use another email');

  await submitEmail(EMAIL);

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

it('sends a new code on request once the timer has ended', async () => {
  const server = await startFakeServer();
  await renderApp(await createTestDevice(server), `/verify?email=${EMAIL}&resendDelaySeconds=1`);

  await pressButton('Send a new code');

  expect(await screen.findByText(/^You can ask for a new code/)).toBeOnTheScreen();
  expect(await server.listMail(EMAIL)).toHaveLength(1);
});

it('signs in with a code that is pasted with spaces', async () => {
  const { server } = await openCodeEntry();
  const code = await readLatestCode(server, EMAIL);

  await enterCode(` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await screen.findByText('How will you use Pentad?')).toBeOnTheScreen();
});

it('clears a wrong code and says why', async () => {
  const { server } = await openCodeEntry();

  await enterCode(await createWrongCode(server, EMAIL));

  expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('keeps the code for another attempt when the server is unreachable', async () => {
  const { server, device } = await openCodeEntry();
  device.setServerReachable(false);
  await enterCode(await readLatestCode(server, EMAIL));
  await screen.findByText("Can't reach server, try again");

  device.setServerReachable(true);
  await pressButton('Sign in');

  expect(await screen.findByText('How will you use Pentad?')).toBeOnTheScreen();
});

it('shows the minutes left on a locked email', async () => {
  const { server } = await openCodeEntry();
  await submitWrongCodes(server, EMAIL, 5);

  await enterCode(await readLatestCode(server, EMAIL));

  expect(
    await screen.findByText('Too many wrong codes. Try again in 15 minutes.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

it('explains that the session has expired', async () => {
  const server = await startFakeServer();
  const device = await createTestDevice(server);
  await saveCredentials(device.services.secureStorage, 'expired-user', 'expired-token');

  await renderApp(device);

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});

it('switches the language before sign-in', async () => {
  await openWelcome();

  await pressButton('Language: English');
  await pressRadio('Русский');

  expect(await screen.findByRole('button', { name: 'Получить код' })).toBeOnTheScreen();
});
