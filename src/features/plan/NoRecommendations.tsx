import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogPlaceholder } from '@/components/CatalogPlaceholder';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import { useToday } from '@/data/useToday';
import type { Person } from '@/domain/models';
import { calculatePersonStatus } from '@/domain/personStatus';
import type { CycleProgress } from '@/domain/progress';
import type { EmptyReason } from '@/domain/recommendations';

import type { RecommendationScope } from './ScopePicker';

type Explanations = Record<Exclude<EmptyReason, 'downloading'>, ComponentProps<typeof EmptyState>>;

interface NoRecommendationsProps {
  reason: EmptyReason;
  scope: RecommendationScope;
  person: Person;
  progress: CycleProgress;
  onShowCycle: () => void;
}

export function NoRecommendations({
  reason,
  scope,
  person,
  progress,
  onShowCycle,
}: NoRecommendationsProps): ReactElement {
  const { t } = useTranslation('plan');
  const getSpecialtyName = useSpecialtyName();
  const status = calculatePersonStatus(person, progress, useToday());

  if (reason === 'downloading') {
    return <CatalogPlaceholder rowCount={2} />;
  }

  const isCycleFailing = (status === 'behind' || status === 'atRisk') && progress.shortfall > 0;
  const browseAction = { label: t('empty.browse'), onPress: () => router.navigate('/catalog') };

  const explanations: Explanations = {
    targetMet: {
      icon: Trophy,
      tone: 'success',
      title: t(`empty.targetMet.${scope}`),
      message: isCycleFailing
        ? t('empty.cycleShort', { count: progress.shortfall })
        : t(`empty.targetMetMessage.${scope}`),
      action: isCycleFailing ? { label: t('empty.showCycle'), onPress: onShowCycle } : undefined,
    },
    covered: {
      icon: CalendarCheck,
      tone: 'success',
      title: t('empty.covered'),
      message: t('empty.coveredMessage'),
    },
    coveredTooLate: {
      icon: CalendarClock,
      tone: 'warning',
      title: t('empty.tooLate'),
      message: t(`empty.tooLateMessage.${scope}`),
      action: browseAction,
    },
    noCourses: {
      icon: CalendarSearch,
      tone: 'neutral',
      title: t('empty.noCourses'),
      message: t('empty.noCoursesMessage', { specialty: getSpecialtyName(person.specialtyId) }),
      action: browseAction,
    },
  };

  return (
    <Card>
      <EmptyState isCompact {...explanations[reason]} />
    </Card>
  );
}
