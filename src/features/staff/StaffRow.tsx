import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PERSON_STATUS_TONES, PersonStatusBadge } from '@/components/PersonStatusBadge';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import { joinDetails } from '@/lib/format/joinDetails';
import { useFormatters } from '@/lib/format/useFormatters';
import { useTheme } from '@/lib/theme/useTheme';

import type { StaffListItem } from './useStaff';

// In dp at the default text size.
const MIN_NAME_WIDTH = 116;

interface StaffRowProps {
  member: StaffListItem;
  /** Defined only in selection mode, where the row is a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function StaffRow({
  member,
  isSelected,
  onPress,
  onLongPress,
}: StaffRowProps): ReactElement {
  const { t } = useTranslation('staff');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const { formatFullDate } = useFormatters();
  const getSpecialtyName = useSpecialtyName();

  const { person, status, totals, syncState } = member;
  const isCheckbox = isSelected !== undefined;
  const hasAvatar = !isCheckbox && !isNarrow;
  const cycleEnd = t('until', { date: formatFullDate(totals.endDate) });

  return (
    <Card
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={isSelected && { borderColor: colors.primary }}
    >
      <Row gap="md">
        {isCheckbox && <CheckIndicator isChecked={isSelected} />}
        {hasAvatar && <Avatar name={person.displayLabel} />}
        <Column flex={1} style={styles.content}>
          <Row wrap>
            <Text
              variant="rowTitle"
              numberOfLines={3}
              style={[styles.text, { minWidth: MIN_NAME_WIDTH * fontScale }]}
            >
              {person.displayLabel}
            </Text>
            {!member.isRejected && <PersonStatusBadge status={status} />}
          </Row>
          {/* Without the key, a recycled row would animate from another person's value. */}
          <ProgressBar
            key={person.id}
            value={totals.earnedPoints}
            max={totals.cycleTarget}
            tone={PERSON_STATUS_TONES[status]}
          />
          <Row align="flex-start">
            <Text variant="caption" color="secondary" style={styles.text}>
              {joinDetails([getSpecialtyName(person.specialtyId), cycleEnd])}
            </Text>
            <Text variant="label" color="secondary">
              {`${totals.earnedPoints}/${totals.cycleTarget}`}
            </Text>
          </Row>
          {syncState && (
            <Row>
              <SyncBadge state={syncState} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: 6 }, text: { flex: 1 } });
