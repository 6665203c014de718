import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CycleProgress } from '@/domain/progress';
import { useFormatters } from '@/lib/format/useFormatters';

import { Banner } from './ui/Banner';

interface CyclePhaseBannerProps {
  personId: string;
  /** The progress of the person's current cycle. */
  progress: CycleProgress;
}

/** Says that the cycle has not started or has ended. Shows nothing while it is active. */
export function CyclePhaseBanner({
  personId,
  progress,
}: CyclePhaseBannerProps): ReactElement | null {
  const { t } = useTranslation('cycle');
  const { formatFullDate } = useFormatters();

  function openNewCycleForm(): void {
    router.navigate({ pathname: '/cycle/new', params: { personId } });
  }

  switch (progress.phase) {
    case 'active':
      return null;
    case 'notStarted':
      return (
        <Banner
          tone="primary"
          icon={CalendarClock}
          title={t('startsOn', { date: formatFullDate(progress.startDate) })}
          message={t('countsFromStart')}
        />
      );
    case 'ended':
      return (
        <Banner
          title={t('endedOn', { date: formatFullDate(progress.endDate) })}
          actions={[{ label: t('startNew'), onPress: openNewCycleForm }]}
        />
      );
  }
}
