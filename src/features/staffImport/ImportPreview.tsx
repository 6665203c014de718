import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenList } from '@/components/ui/ScreenList';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatisticStrip } from '@/components/ui/StatisticStrip';
import type { ImportError, RowResult } from '@/domain/importPlan';
import type { Tone } from '@/lib/theme/palettes';

import { PreviewFooter } from './PreviewFooter';
import {
  countRows,
  listCategoryItems,
  listQuestionItems,
  type PreviewItem,
  type PreviewProps,
  type Question,
  ROW_CATEGORIES,
  type RowCategory,
  type RowDescription,
} from './previewItems';
import { PreviewRow } from './PreviewRow';

const COUNT_TONES: [RowCategory, Tone][] = [
  ['added', 'success'],
  ['changed', 'primary'],
  ['unchanged', 'neutral'],
  ['invalid', 'danger'],
];

interface ImportPreviewProps<Values> extends PreviewProps {
  plan: { results: RowResult<Values>[]; errors: ImportError[] };
  describeResult: (result: RowResult<Values>) => RowDescription;
  questions?: Question[];
  unansweredCount?: number;
  /** Names the limit that the import would exceed. It prevents saving. */
  limitMessage?: string;
  notices?: ReactNode;
  onSave: () => Promise<void>;
}

export function ImportPreview<Values>({
  title,
  fileName,
  parsedFile,
  plan,
  describeResult,
  questions = [],
  unansweredCount = 0,
  limitMessage,
  notices,
  onChooseFile,
  onSave,
  onSaved,
}: ImportPreviewProps<Values>): ReactElement {
  const { t } = useTranslation('staffImport');
  const [selectedCategory, setSelectedCategory] = useState<RowCategory>();

  const { counts, rowItems } = useMemo(() => {
    const categories = selectedCategory ? [selectedCategory] : ROW_CATEGORIES;
    const errors = [...parsedFile.errors, ...plan.errors].sort(
      (first, second) => (first.row ?? 0) - (second.row ?? 0),
    );

    return {
      counts: countRows(plan.results, errors),
      rowItems: categories.flatMap((category) => listCategoryItems(category, plan.results, errors)),
    };
  }, [parsedFile, plan, selectedCategory]);

  const statistics = COUNT_TONES.map(([category, tone]) => {
    const label = t(`counts.${category}`);
    const isSelected = category === selectedCategory;
    const onPress = (): void => setSelectedCategory(isSelected ? undefined : category);

    return counts[category] > 0 || isSelected
      ? { label, value: counts[category], tone, isSelected, onPress }
      : { label, value: 0, tone: 'neutral' as const };
  });

  return (
    <StackScreen
      hasList
      title={title}
      subtitle={fileName}
      fallbackHref="/staff"
      actions={<IconButton icon={FolderOpen} label={t('changeFile')} onPress={onChooseFile} />}
      footer={
        <PreviewFooter
          counts={counts}
          unansweredCount={unansweredCount}
          isOverLimit={limitMessage !== undefined}
          onChooseFile={onChooseFile}
          onSave={() => onSave().then(() => onSaved(counts))}
        />
      }
    >
      <ScreenList<PreviewItem<Values>>
        isGrouped
        data={[...listQuestionItems(questions), ...rowItems]}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item, index }) => (
          <PreviewRow item={item} index={index} describeResult={describeResult} />
        )}
        header={
          <>
            <Card variant="summary">
              <StatisticStrip items={statistics} />
            </Card>
            {limitMessage !== undefined && (
              <Banner tone="danger" title={t('overLimit')} message={limitMessage} />
            )}
            {notices}
            {parsedFile.ignoredColumns.length > 0 && (
              <Banner
                tone="neutral"
                message={t('ignoredColumns', { columns: parsedFile.ignoredColumns.join(', ') })}
              />
            )}
          </>
        }
      />
    </StackScreen>
  );
}
