import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useCountedYearLabel } from '@/components/useCountedYearLabel';
import { useCycleProgress } from '@/data/plan/useCycleProgress';
import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import { useToday } from '@/data/useToday';
import { type CourseSummary, getCoursePhase } from '@/domain/courses';
import type { Person } from '@/domain/models';
import { useFormatters } from '@/lib/format/useFormatters';

import { useCourseRecords } from './useCourseRecords';

interface CourseRelevanceProps {
  course: CourseSummary;
  person: Person;
}

/** States the one fact about `course` that matters most for the person's points. */
export function CourseRelevance({ course, person }: CourseRelevanceProps): ReactElement | null {
  const { t } = useTranslation('catalog');
  const { formatDate } = useFormatters();
  const getSpecialtyName = useSpecialtyName();
  const { entry, openItem } = useCourseRecords(person.id, course.id);
  const progress = useCycleProgress(person);
  const yearLabel = useCountedYearLabel(course.endDate, progress);
  const phase = getCoursePhase(course, useToday());
  const shortfall = progress.currentYear?.shortfall ?? 0;

  if (entry) {
    return (
      <Banner
        tone="success"
        title={t('course.completedOn', { date: formatDate(entry.completedOn) })}
        actions={[
          { label: t('course.viewEntry'), onPress: () => router.navigate(`/credit/${entry.id}`) },
        ]}
      />
    );
  }
  if (openItem) {
    return <Banner tone="primary" icon={CalendarCheck} title={t('inPlan')} message={yearLabel} />;
  }
  if (course.status === 'archived' || phase === 'ended') {
    return null;
  }
  if (!course.specialtyIds.includes(person.specialtyId)) {
    const specialty = getSpecialtyName(person.specialtyId);

    return <Banner tone="neutral" title={t('course.otherSpecialty', { specialty })} />;
  }
  if (yearLabel) {
    return <Banner icon={CalendarClock} title={yearLabel} />;
  }

  const title =
    course.points >= shortfall
      ? t('course.coversShortfall')
      : t('course.reducesShortfall', { points: course.points, shortfall });

  return shortfall > 0 ? <Banner tone="success" icon={Target} title={title} /> : null;
}
