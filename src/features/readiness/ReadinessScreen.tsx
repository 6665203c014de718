import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CyclePhaseBanner } from '@/components/CyclePhaseBanner';
import { openEarlierCreditForm } from '@/components/navigation/openCreditForm';
import { NoPersonState } from '@/components/NoPersonState';
import { PersonSwitcher } from '@/components/PersonSwitcher';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useActivePerson } from '@/data/account/useActivePerson';
import { usePersonCollection } from '@/data/records/useCollection';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';
import { useToday } from '@/data/useToday';
import type { Person } from '@/domain/models';
import { calculateReadiness } from '@/domain/readiness';

import { Checklist } from './Checklist';
import { ReadinessSummary } from './ReadinessSummary';
import { Schedule } from './Schedule';

export function ReadinessScreen(): ReactElement {
  const { t } = useTranslation('readiness');
  const person = useActivePerson();

  if (!person) {
    return (
      <StackScreen title={t('title')}>
        <NoPersonState />
      </StackScreen>
    );
  }

  return <PersonReadiness person={person} />;
}

function PersonReadiness({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['readiness', 'cycle']);
  const today = useToday();
  const refresh = usePullToRefresh();
  const entries = usePersonCollection('credits', person.id).records;
  const readiness = useMemo(
    () => calculateReadiness(person, entries, today),
    [person, entries, today],
  );
  const { phase } = readiness.progress;
  const addEntry = (): void => openEarlierCreditForm(person.id);

  return (
    <StackScreen
      title={t('title')}
      subtitle={person.displayLabel}
      refresh={refresh}
      footer={
        <Button
          icon={FileArchive}
          label={t('exportPortfolio')}
          onPress={() => router.navigate('/portfolio')}
        />
      }
    >
      <SyncBanner />
      <PersonSwitcher />
      <CyclePhaseBanner personId={person.id} progress={readiness.progress} />
      <ReadinessSummary readiness={readiness} onAddEntry={addEntry} />
      {phase !== 'ended' && <Schedule readiness={readiness} />}
      <Checklist readiness={readiness} onAddEntry={addEntry} />
      {phase === 'active' && (
        <ListGroup>
          <ListRow
            icon={CalendarSync}
            tone="neutral"
            title={t('cycle:startNew')}
            subtitle={t('newCycleHint')}
            onPress={() => router.navigate(`/cycle/new?personId=${person.id}`)}
          />
        </ListGroup>
      )}
      <Text variant="caption" color="secondary" align="center">
        {t('disclaimer')}
      </Text>
    </StackScreen>
  );
}
