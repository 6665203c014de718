import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ListGroupItem } from '@/components/ui/ListGroupItem';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { ImportError, RowResult } from '@/domain/importPlan';
import { joinDetails } from '@/lib/format/joinDetails';
import { spacing } from '@/lib/theme/tokens';

import type { PreviewItem, Question, RowDescription } from './previewItems';
import { useImportErrorMessage } from './useImportErrorMessage';

interface PreviewRowProps<Values> {
  item: PreviewItem<Values>;
  index: number;
  describeResult: (result: RowResult<Values>) => RowDescription;
}

export function PreviewRow<Values>({
  item,
  index,
  describeResult,
}: PreviewRowProps<Values>): ReactElement {
  const { t } = useTranslation('staffImport');

  if (item.type === 'heading') {
    return (
      <View style={[styles.heading, index > 0 && styles.laterHeading]}>
        <SectionHeader variant="overline" title={t(`sections.${item.category}`)} />
      </View>
    );
  }
  if (item.type === 'question') {
    return <QuestionCard question={item.question} />;
  }

  return (
    <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'error' ? (
        <ErrorRow error={item.error} />
      ) : (
        <ResultRow {...describeResult(item.result)} />
      )}
    </ListGroupItem>
  );
}

function QuestionCard({
  question: { title, message, options },
}: {
  question: Question;
}): ReactElement {
  return (
    <Card style={styles.question}>
      <Column>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="secondary">
          {message}
        </Text>
      </Column>
      <SegmentedControl
        label={title}
        options={options.map(({ label }) => ({ value: label, label }))}
        value={options.find(({ isSelected }) => isSelected)?.label}
        onChange={(value) => options.find(({ label }) => label === value)?.onSelect()}
      />
    </Card>
  );
}

function ErrorRow({ error }: { error: ImportError }): ReactElement {
  const { t } = useTranslation('staffImport');
  const getImportErrorMessage = useImportErrorMessage();
  const column = error.field ? t(`columns.${error.field}`) : error.column;

  return (
    <ListRow
      title={joinDetails([error.row !== undefined && t('row', { row: error.row }), column])}
      subtitle={error.value && t('cellValue', { value: error.value })}
    >
      <Text variant="caption" color="danger">
        {getImportErrorMessage(error)}
      </Text>
    </ListRow>
  );
}

function ResultRow({ title, details, changes }: RowDescription): ReactElement {
  return (
    <ListRow title={title} subtitle={details}>
      {changes.map((change) => (
        <Text key={change} variant="caption" color="primary">
          {change}
        </Text>
      ))}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.md },
  question: { marginBottom: spacing.sm },
});
