import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonSwitcher } from '@/components/PersonSwitcher';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Person } from '@/domain/models';

import { AccreditationLinks } from './AccreditationLinks';
import { PersonCard } from './PersonCard';

export function ActivePersonSection({ person }: { person: Person | undefined }): ReactElement {
  const { t } = useTranslation('profile');

  if (!person) {
    return (
      <Card variant="summary">
        <EmptyState
          isCompact
          icon={UserPlus}
          title={t('noPerson.title')}
          message={t('noPerson.message')}
          action={{ label: t('noPerson.action'), onPress: () => router.navigate('/person/new') }}
        />
      </Card>
    );
  }

  return (
    <>
      <PersonSwitcher />
      <PersonCard person={person} />
      <AccreditationLinks personId={person.id} />
    </>
  );
}
