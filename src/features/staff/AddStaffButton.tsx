import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/useSheet';

export function AddStaffButton({ hasStaff }: { hasStaff: boolean }): ReactElement {
  const { t } = useTranslation('staff');
  const sheet = useSheet();

  const actions: SheetAction[] = [
    {
      icon: UserPlus,
      label: t('add.person'),
      description: t('add.personHint'),
      onPress: () => router.navigate('/person/new'),
    },
    {
      icon: FileSpreadsheet,
      tone: 'success',
      label: t('add.people'),
      description: t('add.peopleHint'),
      onPress: () => router.navigate('/staff/import'),
    },
  ];

  if (hasStaff) {
    actions.push({
      icon: FileClock,
      tone: 'event',
      label: t('add.credits'),
      description: t('add.creditsHint'),
      onPress: () => router.navigate('/staff/import?kind=credits'),
    });
  }

  return (
    <>
      <IconButton icon={Plus} variant="primary" label={t('add.title')} onPress={sheet.open} />
      <ActionSheet {...sheet.props} title={t('add.title')} actions={actions} />
    </>
  );
}
