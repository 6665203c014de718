import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.mocked(Notifications);
const target = { personId: 'person', href: '/plan' };
const response = {
  notification: { request: { content: { data: { target } } } },
} as unknown as Notifications.NotificationResponse;

function setSystemPermission(status: string, canAskAgain: boolean) {
  const permission = { status, canAskAgain } as Notifications.NotificationPermissionsStatus;

  library.getPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(() => {
  jest.resetAllMocks();
});

it('shows a notification that fires while the app is open', async () => {
  createExpoNotifier();

  const handler = library.setNotificationHandler.mock.calls[0]?.[0];

  expect(await handler?.handleNotification(response.notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('registers the channel on Android only', async () => {
  await createExpoNotifier().registerChannel('Reminders');

  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['reminders', { name: 'Reminders', importance: 6 }]] : [],
  );
});

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('maps the status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
  setSystemPermission(status, canAskAgain);

  expect(await createExpoNotifier().getPermission()).toBe(expected);
});

it('reports a refused prompt as denied even if the system could ask again', async () => {
  setSystemPermission('denied', true);

  expect(await createExpoNotifier().requestPermission()).toBe('denied');
  expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();

  library.getLastNotificationResponse.mockReturnValue(response);
  createExpoNotifier().watchTaps(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();

  createExpoNotifier().watchTaps(listener);
  library.addNotificationResponseReceivedListener.mock.calls[0]?.[0](response);

  expect(listener.mock.calls).toEqual([[target]]);
});

it('removes its subscription when the caller unsubscribes', () => {
  const remove = jest.fn();

  library.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const unsubscribe = createExpoNotifier().watchTaps(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
