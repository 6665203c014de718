import { useQuery } from '@tanstack/react-query';

import { logError } from '@/lib/logError';
import type { NotifierPermission } from '@/platform/notifications';
import { useServices } from '@/platform/ServicesContext';

interface PermissionControl {
  /** Undefined until the system has answered for the first time. */
  permission: NotifierPermission | undefined;
  /** Shows the system prompt if that is still possible, and resolves with the outcome. */
  requestPermission: () => Promise<NotifierPermission | undefined>;
}

/** Reads the permission again on each return to the foreground, such as from system settings. */
export function useNotifierPermission(): PermissionControl {
  const { notifier } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notifierPermission'],
    queryFn: notifier.getPermission,
  });

  async function requestPermission(): Promise<NotifierPermission | undefined> {
    if (permission === 'granted' || permission === 'denied') {
      return permission;
    }

    await notifier.requestPermission().catch(logError);

    return (await refetch()).data;
  }

  return { permission, requestPermission };
}
