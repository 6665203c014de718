import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPersonState } from '@/components/NoPersonState';
import { PersonSwitcher } from '@/components/PersonSwitcher';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { useActivePerson } from '@/data/account/useActivePerson';
import { usePersonCollection } from '@/data/records/useCollection';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';
import type { EducationKind, EducationRecord } from '@/domain/models';
import { compareCodeUnits } from '@/domain/text';

import { EDUCATION_KINDS } from './educationKinds';
import { EducationRow } from './EducationRow';

export function EducationScreen(): ReactElement {
  const { t } = useTranslation('education');
  const person = useActivePerson();
  const { listedRecords, syncStates } = usePersonCollection('education', person?.id);
  const refresh = usePullToRefresh();

  const isEmpty = listedRecords.length === 0;
  const addAction = {
    icon: Plus,
    label: t('newTitle'),
    onPress: () => router.navigate(`/education/new?personId=${person?.id}`),
  };

  return (
    <StackScreen
      title={t('title')}
      subtitle={person?.displayLabel}
      fallbackHref="/profile"
      refresh={refresh}
      footer={isEmpty ? undefined : <Button {...addAction} />}
    >
      <SyncBanner />
      <PersonSwitcher />
      {!person && <NoPersonState />}
      {person && isEmpty && (
        <EmptyState
          icon={GraduationCap}
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      )}
      {groupByKind(listedRecords).map(({ kind, records }) => (
        <ListGroup key={kind} title={t(`sections.${kind}`)}>
          {records.map((record) => (
            <EducationRow key={record.id} record={record} syncState={syncStates.get(record.id)} />
          ))}
        </ListGroup>
      ))}
    </StackScreen>
  );
}

function groupByKind(
  records: readonly EducationRecord[],
): { kind: EducationKind; records: EducationRecord[] }[] {
  const newestFirst = [...records].sort((first, second) =>
    compareCodeUnits(second.issuedOn, first.issuedOn),
  );

  return EDUCATION_KINDS.map((kind) => ({
    kind,
    records: newestFirst.filter((record) => record.kind === kind),
  })).filter((group) => group.records.length > 0);
}
