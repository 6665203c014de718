import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '@/data/records/useCollection';
import { useLanguage } from '@/lib/i18n/useLanguage';

import type { ContentOptions } from './notificationContent';

export function useContentOptions(): ContentOptions {
  const { t } = useTranslation('reminders');
  const language = useLanguage();
  const showsPersonName = useCollection('people').records.length > 1;

  return useMemo(() => ({ t, language, showsPersonName }), [t, language, showsPersonName]);
}
