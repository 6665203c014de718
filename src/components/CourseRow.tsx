import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useToday } from '@/data/useToday';
import { type CourseSummary, getCoursePhase } from '@/domain/courses';
import { joinDetails } from '@/lib/format/joinDetails';
import { useFormatters } from '@/lib/format/useFormatters';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { FORMAT_ICONS, KIND_APPEARANCE } from './courseAppearance';

// The tile shares a row with the title, which needs the width more at large text sizes.
const MAX_TILE_FONT_SCALE = 1.3;

interface CourseRowProps {
  course: CourseSummary;
  onPress?: () => void;
  /** A separate control at the end of the row. */
  control?: ReactNode;
  /** Omits the format and the "Open now" or "Ended" label. */
  isCompact?: boolean;
  /** Badges that follow the date. */
  children?: ReactNode;
}

export function CourseRow({ course, isCompact, children, ...row }: CourseRowProps): ReactElement {
  const { t } = useTranslation('catalog');
  const { formatDateRange } = useFormatters();
  const styles = useStyles();
  const phase = getCoursePhase(course, useToday());
  const isArchived = course.status === 'archived';

  return (
    <Card variant="flush">
      <ListRow
        {...row}
        title={course.title}
        leading={<PointsTile course={course} />}
        hasChevron={false}
      >
        <Row wrap style={styles.details}>
          <IconLabel icon={Calendar} label={formatDateRange(course.startDate, course.endDate)} />
          {!isCompact && (
            <IconLabel
              icon={FORMAT_ICONS[course.format]}
              label={joinDetails([
                t(`format.${course.format}`),
                course.format !== 'online' && course.city,
              ])}
            />
          )}
          {!isCompact && !isArchived && phase !== 'upcoming' && (
            <Badge label={t(`phase.${phase}`)} tone={phase === 'running' ? 'success' : 'neutral'} />
          )}
          {children}
          {isArchived && <Badge label={t('archived')} tone="warning" />}
        </Row>
      </ListRow>
    </Card>
  );
}

function PointsTile({ course }: { course: CourseSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = KIND_APPEARANCE[course.kind];

  return (
    <Tile tone={tone} size={52}>
      <Text
        variant="figure"
        color={tone}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        style={styles.points}
      >
        {course.points}
      </Text>
      <Row gap="xs" style={styles.unit}>
        <Icon icon={icon} size={12} color={tone} />
        <Text variant="badge" color={tone} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
          {t('pointsUnit')}
        </Text>
      </Row>
    </Tile>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  details: { paddingTop: 2 },
  points: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  unit: { marginTop: -2, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
}));
