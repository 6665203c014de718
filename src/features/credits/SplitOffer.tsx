import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MAX_ENTRY_POINTS, splitPoints } from '@/domain/credits';
import { INTEGER_RANGES } from '@/domain/fieldLimits';

import type { CreditFormControls } from './creditFormValues';

const MAX_LISTED_PART_COUNT = 4;

interface SplitOfferProps {
  form: CreditFormControls;
  onAccept: () => void;
}

/** Shows nothing unless the typed points need more than one entry. */
export function SplitOffer({ form, onAccept }: SplitOfferProps): ReactElement | null {
  const { t } = useTranslation('credits');
  const points = Number(useWatch({ control: form.control, name: 'points' }));

  if (
    !Number.isInteger(points) ||
    points <= MAX_ENTRY_POINTS ||
    points > INTEGER_RANGES.coursePoints.maximum
  ) {
    return null;
  }

  return (
    <Banner tone="primary" icon={Layers} message={t('split.offer', { points })}>
      <Button
        size="compact"
        label={t('split.action', { parts: formatParts(splitPoints(points)) })}
        onPress={onAccept}
      />
    </Banner>
  );
}

function formatParts(parts: readonly number[]): string {
  return parts.length <= MAX_LISTED_PART_COUNT
    ? parts.join(' + ')
    : `${parts.length - 1} × ${MAX_ENTRY_POINTS} + ${parts.at(-1)}`;
}
