import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/SyncBanner';
import { NoMatchesState } from '@/components/ui/NoMatchesState';
import { ScreenList } from '@/components/ui/ScreenList';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextButton } from '@/components/ui/TextButton';
import { useSheet } from '@/components/ui/useSheet';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';
import { PERSON_LIMITS } from '@/domain/people';

import { AddStaffButton } from './AddStaffButton';
import { type BulkResult, BulkResultSheet } from './BulkResultSheet';
import { MemberSheet } from './MemberSheet';
import { NoStaff } from './NoStaff';
import { ReportButton } from './ReportButton';
import { SelectionBar } from './SelectionBar';
import { StaffListHeader } from './StaffListHeader';
import { StaffRow } from './StaffRow';
import { type StaffListItem, useStaff } from './useStaff';
import { useStaffFilter } from './useStaffFilter';
import { useStaffSelection } from './useStaffSelection';

export function StaffOverview(): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const refresh = usePullToRefresh();
  const staff = useStaff();
  const filter = useStaffFilter(staff);
  const selection = useStaffSelection(staff, filter.matches);
  const memberSheet = useSheet();
  const resultSheet = useSheet();
  const [openedPersonId, setOpenedPersonId] = useState<string>();
  const [bulkResult, setBulkResult] = useState<BulkResult>();

  const isSelecting = selection.selectedIds !== undefined;
  const acceptedStaff = staff.filter(({ isRejected }) => !isRejected);
  const openedMember = staff.find(({ person }) => person.id === openedPersonId);

  function openMember(personId: string): void {
    setOpenedPersonId(personId);
    memberSheet.open();
  }

  function showBulkResult(result: BulkResult): void {
    selection.endSelection();
    setBulkResult(result);
    resultSheet.open();
  }

  function renderRow({ item }: { item: StaffListItem }): ReactElement {
    const { id } = item.person;
    const togglePerson = (): void => selection.togglePerson(id);

    if (isSelecting && !item.isRejected) {
      return (
        <StaffRow
          member={item}
          isSelected={selection.selectedIds?.has(id)}
          onPress={togglePerson}
        />
      );
    }

    return (
      <StaffRow
        member={item}
        onPress={() => openMember(id)}
        onLongPress={item.isRejected ? undefined : togglePerson}
      />
    );
  }

  const headerActions = isSelecting ? (
    <TextButton label={t('common:actions.cancel')} onPress={selection.endSelection} />
  ) : (
    <>
      {acceptedStaff.length > 0 && <ReportButton staff={acceptedStaff} />}
      <AddStaffButton hasStaff={acceptedStaff.length > 0} />
    </>
  );

  const noMatches = (
    <NoMatchesState
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{ label: t('noMatches.reset'), onPress: filter.resetFilter }}
    />
  );

  return (
    <StackScreen
      hasList
      title={t('title')}
      subtitle={t('profileCount', { used: acceptedStaff.length, limit: PERSON_LIMITS.hr })}
      actions={headerActions}
      footer={
        isSelecting && <SelectionBar people={selection.selectedPeople} onDone={showBulkResult} />
      }
    >
      <ScreenList
        data={filter.matches}
        keyExtractor={({ person }) => person.id}
        renderItem={renderRow}
        refresh={refresh}
        header={
          <>
            <SyncBanner />
            {staff.length > 0 && (
              <StaffListHeader staff={acceptedStaff} filter={filter} selection={selection} />
            )}
          </>
        }
        ListEmptyComponent={staff.length > 0 ? noMatches : <NoStaff />}
      />
      {openedMember && <MemberSheet {...memberSheet.props} member={openedMember} />}
      {bulkResult && <BulkResultSheet {...resultSheet.props} result={bulkResult} />}
    </StackScreen>
  );
}
