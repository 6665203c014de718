import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccountScope } from '@/data/account/AccountScopeContext';
import { useCollection } from '@/data/records/useCollection';
import { useSyncStatus } from '@/data/sync/useSyncStatus';
import { logError } from '@/lib/logError';
import { useServices } from '@/platform/ServicesContext';

import { reconcileReminders } from './reconcileReminders';
import { useContentOptions } from './useContentOptions';
import { useNotifierPermission } from './useNotifierPermission';

/** Reconciles on launch, on foreground, after a sync, and when an input of the schedule changes. */
export function useReminderReconciliation(): void {
  const scope = useAccountScope();
  const services = useServices();
  const options = useContentOptions();
  const { permission } = useNotifierPermission();
  const { syncedAt } = useSyncStatus();
  const reminders = useCollection('reminders').records;
  const people = useCollection('people').records;
  const entries = useCollection('credits').records;
  const planItems = useCollection('plan').records;
  const courses = useStore(
    scope.catalog.store,
    useShallow(({ index }) =>
      reminders.map(({ courseId }) => index.coursesById.get(courseId ?? '')),
    ),
  );

  useEffect(() => {
    function reconcile(): void {
      reconcileReminders(scope, services, options).catch(logError);
    }

    reconcile();

    return focusManager.subscribe(reconcile);
  }, [
    scope,
    services,
    options,
    permission,
    syncedAt,
    reminders,
    people,
    entries,
    planItems,
    courses,
  ]);
}
