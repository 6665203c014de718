import type { TFunction } from 'i18next';

import type { DateString } from '@/domain/dates';
import type { StaffMember } from '@/domain/staff';
import type { Language } from '@/lib/i18n/languages';

export const REPORT_NAMESPACES = ['staff', 'staffImport', 'common', 'cycle'] as const;

export interface ReportContext {
  /** Most urgent first. */
  staff: readonly StaffMember[];
  today: DateString;
  language: Language;
  t: TFunction<typeof REPORT_NAMESPACES>;
  getSpecialtyName: (specialtyId: string) => string;
}
