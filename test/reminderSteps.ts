import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { Reminder } from '@/domain/models';
import type { NotifierPermission } from '@/platform/notifications';

import { buildReminder } from './builders';
import { setUpSpecialist } from './setUpSpecialist';

/** Starts a server with one specialist, whose device has `permission`. */
export async function createReminderFixture(permission: NotifierPermission = 'granted') {
  const { server, user, device } = await setUpSpecialist();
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
