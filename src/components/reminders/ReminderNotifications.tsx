import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useOverlays } from '@/components/ui/OverlayContext';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { useSelectPerson } from '@/data/account/useActivePerson';
import { useReminderReconciliation } from '@/data/reminders/useReminderReconciliation';
import { useServices } from '@/platform/ServicesContext';

/** Keeps the system's notifications up to date, and opens the screen of a tapped one. */
export function ReminderNotifications(): null {
  useReminderReconciliation();
  useNotificationTaps();

  return null;
}

function useNotificationTaps(): void {
  const { notifier } = useServices();
  const { recordReader } = useAccountScope();
  const selectPerson = useSelectPerson();
  const { closeModals } = useOverlays();

  // The index route redirects to the home tab, which would replace a screen opened before that.
  const isRedirecting = usePathname() === '/';

  useEffect(() => {
    if (isRedirecting) {
      return undefined;
    }

    return notifier.watchTaps(({ personId, href }) => {
      // A delivered notification can outlive its person.
      if (recordReader.getCollection('people').records.some(({ id }) => id === personId)) {
        closeModals();
        selectPerson(personId);
        openScreen(href);
      }
    });
  }, [closeModals, isRedirecting, notifier, recordReader, selectPerson]);
}

function openScreen(href: string): void {
  // From a stacked screen, `navigate` would push a second copy of the tabs.
  if (href.startsWith('/plan') && router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
