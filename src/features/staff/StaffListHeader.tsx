import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { ButtonAction } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { countByStatus, type StaffMember } from '@/domain/staff';

import { StatusRulesButton } from './StatusRulesButton';
import { StatusSummary } from './StatusSummary';
import type { StaffFilter } from './useStaffFilter';
import type { StaffSelection } from './useStaffSelection';

interface StaffListHeaderProps {
  staff: readonly StaffMember[];
  filter: StaffFilter;
  selection: StaffSelection;
}

export function StaffListHeader({ staff, filter, selection }: StaffListHeaderProps): ReactElement {
  const { t } = useTranslation('staff');
  const counts = countByStatus(staff);
  const offersCreditImport =
    counts.noRecords > 0 &&
    (filter.statuses.has('noRecords') || counts.noRecords > staff.length / 2);

  function getSelectionAction(): ButtonAction {
    if (!selection.selectedIds) {
      return { label: t('selection.start'), onPress: selection.resetSelection };
    }

    return selection.areAllMatchesSelected
      ? { label: t('selection.clear'), onPress: selection.resetSelection }
      : { label: t('selection.selectAll'), onPress: selection.selectMatches };
  }

  return (
    <>
      <StatusSummary
        counts={counts}
        selectedStatuses={filter.statuses}
        onToggle={filter.toggleStatus}
      />
      {offersCreditImport && (
        <Banner
          tone="primary"
          message={t('noRecordsHint', { count: counts.noRecords })}
          actions={[
            {
              label: t('add.credits'),
              onPress: () => router.navigate('/staff/import?kind=credits'),
            },
          ]}
        />
      )}
      <SearchField value={filter.query} onChangeText={filter.setQuery} placeholder={t('search')} />
      {filter.matches.length > 0 && (
        <SectionHeader
          variant="overline"
          title={t('order')}
          accessory={<StatusRulesButton />}
          action={getSelectionAction()}
        />
      )}
    </>
  );
}
