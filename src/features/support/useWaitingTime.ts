import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { subscribeToClock } from '@/data/subscribeToClock';
import { formatElapsedTime } from '@/lib/format/formatters';
import { useLanguage } from '@/lib/i18n/useLanguage';

interface WaitingTime {
  label: string;
  isOverdue: boolean;
}

/** Describes how long a thread has waited for a reply, and keeps the description current. */
export function useWaitingTime(waitingSince: string | undefined): WaitingTime | undefined {
  const { t } = useTranslation('support');
  const language = useLanguage();
  const [now, setNow] = useState(Date.now);

  useEffect(() => subscribeToClock(() => setNow(Date.now())), []);

  if (!waitingSince) {
    return undefined;
  }

  const elapsedMs = now - Date.parse(waitingSince);
  const time = formatElapsedTime(waitingSince, language, now);

  return {
    label: elapsedMs < millisecondsInMinute ? t('inbox.justArrived') : t('inbox.waiting', { time }),
    isOverdue: elapsedMs >= millisecondsInDay,
  };
}
