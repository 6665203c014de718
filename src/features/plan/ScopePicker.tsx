import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/OptionList';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { TextButton } from '@/components/ui/TextButton';
import { useSheet } from '@/components/ui/useSheet';
import type { PlanTarget } from '@/domain/recommendations';
import { useFormatters } from '@/lib/format/useFormatters';

export type RecommendationScope = 'year' | 'cycle';

interface ScopePickerProps {
  scope: RecommendationScope;
  year: PlanTarget;
  cycle: PlanTarget;
  onChange: (scope: RecommendationScope) => void;
}

export function ScopePicker({ scope, year, cycle, onChange }: ScopePickerProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatFullDate } = useFormatters();
  const sheet = useSheet();

  function buildOption(
    value: RecommendationScope,
    { shortfall, endDate }: PlanTarget,
  ): Option<RecommendationScope> {
    const description =
      shortfall > 0
        ? t('scope.shortfall', { count: shortfall, date: formatFullDate(endDate) })
        : t('scope.met');

    return { value, label: t(`scope.${value}`), description };
  }

  return (
    <>
      <TextButton
        isInline
        label={t(`scope.${scope}`)}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('scope.title')}
        options={[buildOption('year', year), buildOption('cycle', cycle)]}
        value={scope}
        onChange={onChange}
      />
    </>
  );
}
