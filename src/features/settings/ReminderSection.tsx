import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPersonState } from '@/components/NoPersonState';
import { PersonSwitcher } from '@/components/PersonSwitcher';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAccount } from '@/data/account/useAccount';
import { useActivePerson } from '@/data/account/useActivePerson';
import { usePersonCollection } from '@/data/records/useCollection';
import type { Person } from '@/domain/models';
import { sortReminders } from '@/domain/reminders';

import { ReminderRow } from './ReminderRow';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation('reminders');
  const person = useActivePerson();
  const hasSwitcher = useAccount().role === 'hr';

  return (
    <Column gap="sm">
      <SectionHeader
        variant="overline"
        title={t('title')}
        detail={hasSwitcher ? undefined : person?.displayLabel}
      />
      <Column gap="md">
        <PersonSwitcher />
        {person ? (
          <ReminderList person={person} />
        ) : (
          <Card>
            <NoPersonState isCompact />
          </Card>
        )}
      </Column>
    </Column>
  );
}

function ReminderList({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('reminders');
  const { listedRecords, syncStates } = usePersonCollection('reminders', person.id);

  function openNewReminder(): void {
    router.navigate(`/reminder/new?personId=${person.id}`);
  }

  if (listedRecords.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={AlarmClock}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), icon: Plus, onPress: openNewReminder }}
        />
      </Card>
    );
  }

  return (
    <ListGroup>
      {sortReminders(listedRecords).map((reminder) => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          person={person}
          syncState={syncStates.get(reminder.id)}
        />
      ))}
      <ListRow icon={Plus} tone="neutral" title={t('add')} onPress={openNewReminder} />
    </ListGroup>
  );
}
