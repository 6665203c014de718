import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

interface FilterChipProps {
  title: string;
  /** Replaces `title` while the filter is set. */
  selectionLabel: string | undefined;
  onPress: () => void;
}

export function FilterChip({ title, selectionLabel, onPress }: FilterChipProps): ReactElement {
  const { t } = useTranslation('catalog');

  return (
    <Chip
      hasMenu
      label={selectionLabel ?? title}
      aria-label={
        selectionLabel && t('filters.selection', { filter: title, selection: selectionLabel })
      }
      isSelected={selectionLabel !== undefined}
      onPress={onPress}
    />
  );
}
