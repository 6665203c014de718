import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openCreditForm } from '@/components/navigation/openCreditForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { usePlanEditor } from '@/components/usePlanEditor';
import { useAccount } from '@/data/account/useAccount';
import type { CourseSummary } from '@/domain/courses';
import type { Person } from '@/domain/models';

import { useCourseRecords } from './useCourseRecords';

interface CourseActionsProps {
  course: CourseSummary;
  person: Person;
}

export function CourseActions({ course, person }: CourseActionsProps): ReactElement {
  const { t } = useTranslation('catalog');
  const { role } = useAccount();
  const { entry, openItem } = useCourseRecords(person.id, course.id);
  const { addCourses, removeItem } = usePlanEditor(person.id);
  const [isDuplicateRefused, setIsDuplicateRefused] = useState(false);

  function markCompleted(): void {
    setIsDuplicateRefused(entry !== undefined);

    if (!entry) {
      openCreditForm(person.id, course.id);
    }
  }

  return (
    <ScreenFooter>
      {entry && isDuplicateRefused && <Banner tone="danger" title={t('course.alreadyRecorded')} />}
      {role === 'hr' && (
        <Text variant="label" color="secondary" numberOfLines={1}>
          {t('course.forPerson', { name: person.displayLabel })}
        </Text>
      )}
      <ButtonRow>
        <Button variant="secondary" label={t('course.markCompleted')} onPress={markCompleted} />
        {openItem && (
          <Button
            variant="dangerTinted"
            label={t('course.removeFromPlan')}
            onPress={() => removeItem(openItem)}
          />
        )}
        {!openItem && !entry && course.status === 'active' && (
          <Button
            icon={Plus}
            label={t('course.addToPlan')}
            onPress={() => addCourses([course.id])}
          />
        )}
      </ButtonRow>
    </ScreenFooter>
  );
}
