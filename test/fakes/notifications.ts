import type {
  LocalNotification,
  NotificationTarget,
  Notifier,
  NotifierPermission,
  ReminderScheduler,
  ScheduledReminder,
} from '@/platform/notifications';

/** Records each call, and fires notifications when a test says that their time has come. */
export class FakeReminderScheduler implements ReminderScheduler {
  calls: { method: 'schedule' | 'cancel'; id: string }[] = [];
  /** The most notifications that were pending at once. iOS keeps 64. */
  peakPendingCount = 0;
  private readonly notificationsById = new Map<string, LocalNotification[]>();

  schedule = async ({ id, notifications }: ScheduledReminder) => {
    this.calls.push({ method: 'schedule', id });
    this.notificationsById.set(id, notifications);
    this.peakPendingCount = Math.max(this.peakPendingCount, this.listPending().length);
  };

  cancel = async (id: string) => {
    this.calls.push({ method: 'cancel', id });
    this.notificationsById.delete(id);
  };

  listScheduled = async () =>
    Array.from(this.notificationsById, ([id, notifications]) => ({ id, notifications })).filter(
      ({ notifications }) => notifications.length > 0,
    );

  clearAll = async () => this.notificationsById.clear();

  /** Lists every reminder's notifications in time order. */
  listPending(): LocalNotification[] {
    return [...this.notificationsById.values()]
      .flat()
      .sort((first, second) => first.firesAt - second.firesAt);
  }

  /** Removes and returns the notifications that are due at `time`. */
  fireDue(time: Date): LocalNotification[] {
    const dueNotifications = this.listPending().filter(({ firesAt }) => firesAt <= time.getTime());

    for (const [id, notifications] of this.notificationsById) {
      this.notificationsById.set(
        id,
        notifications.filter((notification) => !dueNotifications.includes(notification)),
      );
    }

    return dueNotifications;
  }
}

export class FakeNotifier implements Notifier {
  permission: NotifierPermission = 'undetermined';
  /** What the user chooses in the system prompt. */
  promptResult: NotifierPermission = 'granted';
  promptCount = 0;
  channelName: string | undefined;
  private listener: ((target: NotificationTarget) => void) | undefined;
  private launchTarget: NotificationTarget | undefined;

  registerChannel = async (name: string) => {
    this.channelName = name;
  };

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }

    return this.permission;
  };

  watchTaps = (listener: (target: NotificationTarget) => void) => {
    this.listener = listener;

    if (this.launchTarget) {
      listener(this.launchTarget);
      this.launchTarget = undefined;
    }

    return () => {
      this.listener = undefined;
    };
  };

  /** A tap while the app is not running is reported after the next launch. */
  tapNotification(target: NotificationTarget): void {
    if (this.listener) {
      this.listener(target);
    } else {
      this.launchTarget = target;
    }
  }
}
