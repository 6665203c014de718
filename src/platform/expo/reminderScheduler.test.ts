import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoReminderScheduler } from './reminderScheduler';

const mockRequests = new Map<string, Notifications.NotificationRequestInput>();

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockRequests.set(request.identifier, request),
  ),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()].reverse(),
  cancelScheduledNotificationAsync: async (identifier: string) => mockRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockRequests.clear(),
  dismissAllNotificationsAsync: jest.fn(),
}));

const NOW = Date.UTC(2027, 0, 9);
const HOUR_MS = 3_600_000;

function buildNotification(hourOffset: number, title = 'Time to study') {
  const target = { personId: 'person', href: '/plan' };

  return { firesAt: NOW + hourOffset * HOUR_MS, title, body: 'Open your plan.', target };
}

async function createScheduler(hourOffsets: number[]) {
  const scheduler = createExpoReminderScheduler();
  const notifications = hourOffsets.map((hourOffset) => buildNotification(hourOffset));

  await scheduler.schedule({ id: 'study', notifications });
  jest.clearAllMocks();

  return scheduler;
}

beforeEach(() => {
  mockRequests.clear();
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  jest.useRealTimers();
});

it('schedules a date trigger on the reminder channel', async () => {
  await createScheduler([1]);

  expect([...mockRequests.values()]).toMatchObject([
    {
      content: { title: 'Time to study', body: 'Open your plan.', sound: true },
      trigger: { type: 'date', date: NOW + HOUR_MS, channelId: 'reminders' },
    },
  ]);
});

it('does not pass a time in the past to the system', async () => {
  await createScheduler([-1]);

  expect(mockRequests.size).toBe(0);
});

it('lists what an earlier launch scheduled, in time order', async () => {
  await createScheduler([1, 2]);

  expect(await createExpoReminderScheduler().listScheduled()).toEqual([
    { id: 'study', notifications: [buildNotification(1), buildNotification(2)] },
  ]);
});

it('replaces only the notifications that changed', async () => {
  const scheduler = await createScheduler([1, 2, 3]);
  const notifications = [buildNotification(1), buildNotification(2, 'Пора учиться')];

  await scheduler.schedule({ id: 'study', notifications });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(await scheduler.listScheduled()).toEqual([{ id: 'study', notifications }]);
});

it("cancels one reminder's notifications and keeps the others", async () => {
  const scheduler = await createScheduler([1, 2]);

  await scheduler.schedule({ id: 'break', notifications: [buildNotification(1)] });
  await scheduler.cancel('study');

  expect(await scheduler.listScheduled()).toMatchObject([{ id: 'break' }]);
});

it('leaves an overdue notification for the system to deliver', async () => {
  const scheduler = await createScheduler([1, 2]);

  jest.setSystemTime(NOW + 1.1 * HOUR_MS);
  await scheduler.schedule({ id: 'study', notifications: [buildNotification(2)] });

  expect(mockRequests.size).toBe(2);
});

it('sets the alarms again once after a launch, on Android only', async () => {
  const scheduler = await createScheduler([1, 2]);

  await scheduler.listScheduled();
  await scheduler.listScheduled();

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 2 : 0,
  );
});

it('clears pending and delivered notifications', async () => {
  const scheduler = await createScheduler([1]);

  await scheduler.clearAll();

  expect(mockRequests.size).toBe(0);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
