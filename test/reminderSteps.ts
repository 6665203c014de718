import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { Reminder } from '@/domain/models';
import type { NotifierPermission } from '@/platform/notifications';

import { buildReminder } from './builders';
import { startFakeServer } from './startFakeServer';
import { createTestDevice } from './testDevice';

/** Starts a server with one specialist, whose device has `permission`. */
export async function createReminderFixture(permission: NotifierPermission = 'granted') {
  const server = await startFakeServer();
  const user = await server.createSpecialist();
  const device = await createTestDevice(server, user);
  const { notifier, reminderScheduler: scheduler } = device.services;

  notifier.permission = permission;

  async function addReminder(overrides: Partial<Reminder> = {}) {
    const reminder = buildReminder({ personId: user.person.id, ...overrides });

    await user.putRecords('reminders', [reminder]);

    return reminder;
  }

  return { server, user, device, notifier, scheduler, addReminder };
}

export async function returnToForeground(): Promise<void> {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}
