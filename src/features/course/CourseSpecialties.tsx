import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import type { CourseSummary } from '@/domain/courses';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

const COLLAPSED_COUNT = 8;

interface CourseSpecialtiesProps {
  course: CourseSummary;
  /** Listed first, with a check mark. */
  personSpecialtyId: string | undefined;
}

export function CourseSpecialties({
  course: { specialtyIds },
  personSpecialtyId,
}: CourseSpecialtiesProps): ReactElement {
  const { t } = useTranslation('catalog');
  const styles = useStyles();
  const getSpecialtyName = useSpecialtyName();
  const [isExpanded, setIsExpanded] = useState(false);

  const matchingId = specialtyIds.find((id) => id === personSpecialtyId);
  const otherIds = specialtyIds.filter((id) => id !== personSpecialtyId);
  const shownIds = isExpanded ? otherIds : otherIds.slice(0, COLLAPSED_COUNT);
  const expandAction = {
    label: t('course.showAllSpecialties', { total: specialtyIds.length }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('course.specialties')}
        action={shownIds.length < otherIds.length ? expandAction : undefined}
      />
      <Row wrap style={styles.badges}>
        {matchingId && <Badge tone="primary" icon={Check} label={getSpecialtyName(matchingId)} />}
        {shownIds.map((id) => (
          <Badge key={id} label={getSpecialtyName(id) || t('course.newSpecialty')} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badges: { rowGap: spacing.sm },
}));
