import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useGoBack } from '@/components/ui/useGoBack';
import { useFormPerson } from '@/data/records/useFormPerson';
import { MAX_ITEM_COUNTS } from '@/domain/fieldLimits';
import { hasReachedCycleLimit } from '@/domain/newCycle';

import { NewCycleForm } from './NewCycleForm';

export function NewCycleScreen(): ReactElement {
  const { t } = useTranslation(['cycle', 'errors']);
  const goBack = useGoBack();
  const { personId } = useLocalSearchParams<{ personId?: string }>();
  const currentPerson = useFormPerson(personId);

  // The form keeps the record that it opened with, so that its own save does not change its preview.
  const [person] = useState(currentPerson);

  if (!person || !currentPerson) {
    return <NotFoundScreen />;
  }

  if (hasReachedCycleLimit(person)) {
    return (
      <StackScreen title={t('form.title')} subtitle={person.displayLabel}>
        <EmptyState
          icon={Archive}
          tone="warning"
          title={t('form.limitTitle')}
          message={t('form.limitMessage', { max: MAX_ITEM_COUNTS.previousCycles })}
          action={{ label: t('errors:notFound.action'), onPress: goBack }}
        />
      </StackScreen>
    );
  }

  return <NewCycleForm person={person} />;
}
