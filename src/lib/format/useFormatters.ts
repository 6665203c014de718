import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/lib/i18n/useLanguage';

import {
  convertToDate,
  type DateValue,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatFullDate,
  formatFullDateRange,
  formatNumber,
  formatRelativeTime,
  formatTime,
} from './formatters';

const MINUTE_MS = 60_000;

export interface Formatters {
  formatDate: (value: DateValue) => string;
  formatFullDate: (value: DateValue) => string;
  formatDateRange: (start: string, end: string) => string;
  formatFullDateRange: (start: string, end: string) => string;
  formatTime: (value: DateValue) => string;
  formatDateTime: (value: DateValue) => string;
  formatRelativeTime: (value: DateValue) => string;
  formatNumber: (value: number) => string;
}

function isWithinMinute(value: DateValue): boolean {
  return Math.abs(convertToDate(value).getTime() - Date.now()) < MINUTE_MS;
}

/** The functions of formatters.ts, bound to the current language and the device's clock. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();

  return useMemo<Formatters>(
    () => ({
      formatDate: (value) => formatDate(value, language, new Date()),
      formatFullDate: (value) => formatFullDate(value, language),
      formatDateRange: (start, end) => formatDateRange(start, end, language, new Date()),
      formatFullDateRange: (start, end) => formatFullDateRange(start, end, language),
      formatTime,
      formatDateTime: (value) => formatDateTime(value, language, new Date()),
      formatRelativeTime: (value) =>
        isWithinMinute(value) ? t('justNow') : formatRelativeTime(value, language, new Date()),
      formatNumber: (value) => formatNumber(value, language),
    }),
    [language, t],
  );
}
