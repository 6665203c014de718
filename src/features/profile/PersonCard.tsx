import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { StatisticStrip } from '@/components/ui/StatisticStrip';
import { Text } from '@/components/ui/Text';
import { useCycleDescription } from '@/components/useCycleDescription';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { useAccount } from '@/data/account/useAccount';
import { useSyncState } from '@/data/records/useCollection';
import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import type { Person } from '@/domain/models';
import { useFormatters } from '@/lib/format/useFormatters';

import { SwitchPersonButton } from './SwitchPersonButton';

export function PersonCard({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['person', 'profile', 'common']);
  const canSwitch = useAccount().role === 'hr';
  const isNarrow = useIsNarrowLayout();
  const { formatFullDate } = useFormatters();
  const getSpecialtyName = useSpecialtyName();
  const cycle = useCycleDescription(person.cycleStart);
  const syncState = useSyncState('people', person.id);

  return (
    <Card variant="summary">
      <Row gap="md">
        {!(canSwitch && isNarrow) && <Avatar name={person.displayLabel} size={60} />}
        <Column flex={1}>
          <Text variant="section" numberOfLines={3}>
            {person.displayLabel}
          </Text>
          <Text color="secondary">{getSpecialtyName(person.specialtyId)}</Text>
          <Row wrap>
            <Text variant="caption" color="secondary">
              {t(`common:education.${person.educationLevel}`)}
            </Text>
            <SyncBadge state={syncState} />
          </Row>
        </Column>
        {canSwitch && <SwitchPersonButton person={person} />}
      </Row>
      <Divider />
      <StatisticStrip
        items={[
          { value: person.yearlyTarget, label: t('profile:targets.yearly') },
          { value: person.cycleTarget, label: t('profile:targets.cycle') },
          { value: person.programTarget, label: t('targets.program') },
        ]}
      />
      <Divider />
      <Row gap="md">
        <Icon icon={CalendarRange} color={cycle.isActive ? 'primary' : 'warning'} />
        <Column flex={1}>
          <Text variant="rowTitle">{cycle.text}</Text>
          <Text variant="caption" color="secondary">
            {t('profile:cycleStart', { date: formatFullDate(person.cycleStart) })}
          </Text>
        </Column>
      </Row>
      {syncState?.status === 'failed' && (
        <FailedWriteNotice
          write={syncState.write}
          onEdit={() => router.navigate(`/person/${person.id}`)}
        />
      )}
    </Card>
  );
}
