import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { CreditEntry } from '@/domain/models';

import { useSplitGroup } from './useSplitGroup';

export function SplitGroupNotice({ entry }: { entry: CreditEntry }): ReactElement | null {
  const { t } = useTranslation('credits');
  const { ids, pointsText } = useSplitGroup(entry);

  if (ids.length < 2) {
    return null;
  }

  return (
    <Banner
      tone="primary"
      icon={Layers}
      message={t('split.member', { partCount: ids.length, points: pointsText })}
    />
  );
}
