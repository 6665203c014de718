import { calculateExpectedPoints } from '@/domain/personStatus';
import type { StaffMember } from '@/domain/staff';
import { type CsvCell, formatCsv } from '@/lib/export/csv';

import type { ReportContext } from './reportContext';

type Column = [header: string, getCell: (member: StaffMember) => CsvCell];

/** A profile's columns have the import's headers, so an edited report can be imported. */
export function buildReportCsv({
  staff,
  today,
  language,
  t,
  getSpecialtyName,
}: ReportContext): string {
  const columns: Column[] = [
    [t('staffImport:columns.displayLabel'), ({ person }) => person.displayLabel],
    [t('report.columns.status'), ({ status }) => t(`cycle:status.${status}`)],
    [t('report.columns.shortfall'), ({ totals }) => totals.shortfall],
    [t('report.columns.cycleEnd'), ({ totals }) => ({ date: totals.endDate })],
    [t('report.columns.earned'), ({ totals }) => totals.earnedPoints],
    [t('report.columns.expected'), ({ totals }) => calculateExpectedPoints(totals, today)],
    [t('staffImport:columns.cycleTarget'), ({ totals }) => totals.cycleTarget],
    [t('report.columns.programShortfall'), ({ programShortfall }) => programShortfall],
    [t('staffImport:columns.cycleStart'), ({ totals }) => ({ date: totals.startDate })],
    [t('staffImport:columns.specialtyId'), ({ person }) => getSpecialtyName(person.specialtyId)],
    [
      t('staffImport:columns.educationLevel'),
      ({ person }) => t(`common:educationLevel.${person.educationLevel}`),
    ],
    [t('staffImport:columns.department'), ({ person }) => person.department],
    [t('staffImport:columns.employeeNumber'), ({ person }) => person.employeeNumber],
    [t('report.columns.reportDate'), () => ({ date: today })],
  ];

  const headers = columns.map(([header]) => header);
  const rows = staff.map((member) => columns.map(([, getCell]) => getCell(member)));

  return formatCsv([headers, ...rows], language);
}
