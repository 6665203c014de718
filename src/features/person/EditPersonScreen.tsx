import { useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useGoBack } from '@/components/ui/useGoBack';
import { useCollection } from '@/data/records/useCollection';

import { EditPersonForm } from './EditPersonForm';

export function EditPersonScreen(): ReactElement {
  const { t } = useTranslation(['person', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const people = useCollection('people').listedRecords;
  const goBack = useGoBack('/profile');

  // The form keeps the record that it opened with, so it saves only the fields that the user edits.
  const [person] = useState(() => people.find((candidate) => candidate.id === id));

  if (person) {
    return <EditPersonForm person={person} />;
  }

  return (
    <StackScreen title={t('edit.title')} fallbackHref="/profile">
      <EmptyState
        icon={UserX}
        tone="neutral"
        title={t('edit.notFoundTitle')}
        message={t('edit.notFoundMessage')}
        action={{ label: t('common:actions.close'), onPress: goBack }}
      />
    </StackScreen>
  );
}
