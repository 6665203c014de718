import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheet } from '@/components/ui/useSheet';
import { useToday } from '@/data/useToday';
import type { StaffMember } from '@/domain/staff';
import { useFormatters } from '@/lib/format/useFormatters';

import { useReportExport } from './useReportExport';

const FORMAT_BUTTONS = [
  { format: 'pdf', icon: FileText, variant: 'primary' },
  { format: 'csv', icon: FileSpreadsheet, variant: 'secondary' },
] as const;

export function ReportButton({ staff }: { staff: readonly StaffMember[] }): ReactElement {
  const { t } = useTranslation('staff');
  const { formatFullDate } = useFormatters();
  const { runningFormat, hasFailed, shareReport } = useReportExport(staff);
  const date = formatFullDate(useToday());
  const sheet = useSheet();

  return (
    <>
      <IconButton icon={Share} label={t('report.action')} onPress={sheet.open} />
      <Sheet
        {...sheet.props}
        title={t('report.action')}
        subtitle={t('report.scope', { count: staff.length, date })}
      >
        <Text color="secondary">{t('report.description')}</Text>
        {hasFailed && <Banner tone="danger" message={t('report.failed')} />}
        {FORMAT_BUTTONS.map(({ format, ...button }) => (
          <Button
            key={format}
            {...button}
            label={t(`report.share.${format}`)}
            isLoading={runningFormat === format}
            isDisabled={runningFormat !== undefined && runningFormat !== format}
            onPress={() => shareReport(format)}
          />
        ))}
      </Sheet>
    </>
  );
}
