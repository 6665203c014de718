import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { countCodePoints } from '@/lib/countCodePoints';
import { useFormatters } from '@/lib/format/useFormatters';

const VISIBLE_FROM_FRACTION = 0.9;

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

/** Appears near the limit. Inputs have no `maxLength`, which would silently cut pasted text. */
export function CharacterCounter({ text, maxLength }: CharacterCounterProps): ReactElement | null {
  const { t } = useTranslation(['support', 'common']);
  const { formatNumber } = useFormatters();
  const length = countCodePoints(text.trim());
  const isTooLong = length > maxLength;

  useAnnouncement(isTooLong ? t('common:field.tooLong', { max: maxLength }) : undefined);

  if (length < maxLength * VISIBLE_FROM_FRACTION) {
    return null;
  }

  const values = { length: formatNumber(length), max: formatNumber(maxLength) };

  return (
    <Text variant="label" color={isTooLong ? 'danger' : 'secondary'} align="right">
      {t(isTooLong ? 'tooLong' : 'characterCount', values)}
    </Text>
  );
}
