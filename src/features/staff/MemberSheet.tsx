import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { openEarlierCreditForm } from '@/components/navigation/openCreditForm';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { SheetVisibility } from '@/components/ui/useSheet';
import { useCycleDescription } from '@/components/useCycleDescription';
import { useDeletionRequest } from '@/components/useDeletionRequest';
import { usePersonDeletion } from '@/components/usePersonDeletion';
import { useSelectPerson } from '@/data/account/useActivePerson';
import { canSaveRecord } from '@/data/queue/queuedWrite';
import { joinDetails } from '@/lib/format/joinDetails';

import { MemberSummary } from './MemberSummary';
import type { StaffListItem } from './useStaff';

export function MemberSheet({
  member,
  ...sheet
}: SheetVisibility & { member: StaffListItem }): ReactElement {
  const { t } = useTranslation(['staff', 'common', 'person']);
  const { person, syncState, isRejected } = member;
  const selectPerson = useSelectPerson();
  const deletePerson = useDeletionRequest(usePersonDeletion(person));
  const cycleDescription = useCycleDescription(person.cycleStart);

  function openTab(href: '/plan' | '/points'): void {
    selectPerson(person.id);
    router.dismissTo(href);
  }

  function openReadiness(): void {
    selectPerson(person.id);
    router.navigate('/readiness');
  }

  function addCredit(): void {
    sheet.onClose();
    openEarlierCreditForm(person.id);
  }

  const screenActions: SheetAction[] = [
    { icon: CalendarCheck, label: t('common:tabs.plan'), onPress: () => openTab('/plan') },
    { icon: Award, label: t('common:tabs.points'), onPress: () => openTab('/points') },
    { icon: ClipboardCheck, label: t('member.readiness'), onPress: openReadiness },
  ];
  const profileActions: SheetAction[] = [
    {
      icon: Pencil,
      tone: 'neutral',
      label: t('person:edit.title'),
      onPress: () => router.navigate(`/person/${person.id}`),
    },
    { icon: Trash, isDestructive: true, label: t('person:deletion.action'), onPress: deletePerson },
  ];

  return (
    <ActionSheet
      {...sheet}
      title={person.displayLabel}
      subtitle={joinDetails([person.department, cycleDescription.text])}
      actions={[
        ...(isRejected ? [] : screenActions),
        ...(canSaveRecord(syncState) ? profileActions : []),
      ]}
    >
      {syncState?.status === 'failed' && <FailedWriteNotice write={syncState.write} />}
      {!isRejected && <MemberSummary member={member} onAddCredit={addCredit} />}
    </ActionSheet>
  );
}
