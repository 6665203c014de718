import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CyclePhaseBanner } from '@/components/CyclePhaseBanner';
import { PersonSwitcher } from '@/components/PersonSwitcher';
import { SyncBanner } from '@/components/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { useAccount } from '@/data/account/useAccount';
import { useActivePerson } from '@/data/account/useActivePerson';
import { useCycleProgress } from '@/data/plan/useCycleProgress';
import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import { CYCLE_YEAR_COUNT } from '@/domain/cycle';
import type { Person } from '@/domain/models';
import { joinDetails } from '@/lib/format/joinDetails';

import { PlanList } from './PlanList';
import { ProgressCard } from './ProgressCard';
import { RecommendationSection } from './RecommendationSection';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation('plan');
  const person = useActivePerson();

  if (person) {
    return <PersonPlan person={person} />;
  }

  return (
    <TabScreen title={t('title')} actions={<SettingsButton />}>
      <SyncBanner />
      <EmptyState
        icon={Stethoscope}
        title={t('noPerson.title')}
        message={t('noPerson.message')}
        action={{ label: t('noPerson.action'), onPress: () => router.navigate('/person/new') }}
      />
    </TabScreen>
  );
}

function PersonPlan({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('plan');
  const getSpecialtyName = useSpecialtyName();
  const hasSwitcher = useAccount().role === 'hr';
  const isNarrow = useIsNarrowLayout();
  const progress = useCycleProgress(person);
  const year = progress.currentYear;

  const subtitleParts = [
    person.displayLabel,
    !isNarrow && !hasSwitcher && getSpecialtyName(person.specialtyId),
    year && t('yearOfCycle', { yearNumber: year.yearNumber, yearCount: CYCLE_YEAR_COUNT }),
  ];

  return (
    <TabScreen
      hasList
      title={t('title')}
      subtitle={joinDetails(subtitleParts)}
      actions={<SettingsButton />}
    >
      <PlanList
        personId={person.id}
        progress={progress}
        header={
          <>
            <SyncBanner />
            <PersonSwitcher />
            <CyclePhaseBanner personId={person.id} progress={progress} />
            <ProgressCard person={person} progress={progress} />
          </>
        }
        footer={year && <RecommendationSection person={person} progress={progress} year={year} />}
      />
    </TabScreen>
  );
}

function SettingsButton(): ReactElement {
  const { t } = useTranslation('plan');

  return (
    <IconButton icon={Bell} label={t('settings')} onPress={() => router.navigate('/settings')} />
  );
}
