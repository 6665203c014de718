import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { runExport } from '@/data/export/runExport';
import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import { useToday } from '@/data/useToday';
import type { StaffMember } from '@/domain/staff';
import { useLanguage } from '@/lib/i18n/useLanguage';
import { logError } from '@/lib/logError';
import type { ExportDirectory } from '@/platform/exporter';
import { useServices } from '@/platform/ServicesContext';

import { REPORT_NAMESPACES, type ReportContext } from './reportContext';
import { buildReportCsv } from './reportCsv';
import { buildReportDocument } from './reportDocument';

type ReportFormat = 'pdf' | 'csv';

interface ReportExport {
  runningFormat: ReportFormat | undefined;
  hasFailed: boolean;
  shareReport: (format: ReportFormat) => Promise<void>;
}

export function useReportExport(staff: readonly StaffMember[]): ReportExport {
  const { t } = useTranslation(REPORT_NAMESPACES);
  const { exporter } = useServices();
  const today = useToday();
  const language = useLanguage();
  const getSpecialtyName = useSpecialtyName();
  const [runningFormat, setRunningFormat] = useState<ReportFormat>();
  const [hasFailed, setHasFailed] = useState(false);

  async function shareReport(format: ReportFormat): Promise<void> {
    const context = { staff, today, language, t, getSpecialtyName };

    setRunningFormat(format);
    setHasFailed(false);

    try {
      await runExport(exporter, (directory) => writeAndShare(directory, format, context));
    } catch (error) {
      logError(error);
      setHasFailed(true);
    }

    setRunningFormat(undefined);
  }

  return { runningFormat, hasFailed, shareReport };
}

async function writeAndShare(
  directory: ExportDirectory,
  format: ReportFormat,
  context: ReportContext,
): Promise<void> {
  const path = `staff-report-${context.today}.${format}`;

  if (format === 'pdf') {
    await directory.writePdf(path, buildReportDocument(context));
    await directory.shareFile(path, 'application/pdf');
  } else {
    await directory.writeText(path, buildReportCsv(context));
    await directory.shareFile(path, 'text/csv');
  }
}
