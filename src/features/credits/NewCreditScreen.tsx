import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogPlaceholder } from '@/components/CatalogPlaceholder';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { useCatalog, useCourse } from '@/data/catalog/useCatalog';
import { useFormPerson } from '@/data/records/useFormPerson';

import { CreditForm } from './CreditForm';

export function NewCreditScreen(): ReactElement {
  const { t } = useTranslation('credits');
  const { personId, courseId, earlier } = useLocalSearchParams<{
    personId?: string;
    courseId?: string;
    earlier?: string;
  }>();
  const person = useFormPerson(personId);
  const course = useCourse(courseId);
  const { isComplete } = useCatalog();

  if (!person) {
    return <NotFoundScreen />;
  }

  if (courseId && !course && !isComplete) {
    return (
      <StackScreen title={t('newTitle')}>
        <CatalogPlaceholder />
      </StackScreen>
    );
  }

  return (
    <CreditForm
      key={`${person.id} ${courseId}`}
      person={person}
      course={course}
      isEarlierTraining={earlier === 'true'}
    />
  );
}
