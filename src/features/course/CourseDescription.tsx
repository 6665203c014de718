import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCourseDescription } from '@/data/catalog/useCourseDescription';
import type { CourseSummary } from '@/domain/courses';

export function CourseDescription({ course }: { course: CourseSummary }): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const { description, retryRead } = useCourseDescription(course);

  return (
    <Column gap="sm">
      <SectionHeader title={t('course.about')} />
      {description.status === 'loading' && (
        <>
          <Skeleton />
          <Skeleton />
          <Skeleton width="60%" />
        </>
      )}
      {description.status === 'failed' && (
        <Banner
          tone="danger"
          title={t('course.descriptionFailed')}
          actions={[{ label: t('common:actions.retry'), onPress: retryRead }]}
        />
      )}
      {description.status === 'loaded' && (
        <Text selectable color={description.text ? 'text' : 'secondary'}>
          {description.text || t('course.noDescription')}
        </Text>
      )}
    </Column>
  );
}
