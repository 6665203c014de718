import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { PentadMark } from '@/components/ui/PentadMark';
import { Row } from '@/components/ui/Row';
import { StatisticStrip } from '@/components/ui/StatisticStrip';
import { Text } from '@/components/ui/Text';
import { formatFullDateRange } from '@/lib/format/formatters';
import { joinDetails } from '@/lib/format/joinDetails';

import type { DocumentContext } from './exportContext';
import { describePeriod, describePerson } from './portfolioLabels';

/** The first page of the summary, in brief. */
export function PortfolioPreview({ context }: { context: DocumentContext }): ReactElement {
  const { portfolio, language, t } = context;
  const recordedYears = portfolio.years.filter((year) => year.entries.length > 0);
  const uncountedCount = portfolio.uncountedEntries.length;

  return (
    <Card variant="summary">
      <Row gap="md" align="flex-start">
        <Column flex={1} gap="xs">
          <Text variant="overline" color="primary">
            {describePeriod(context, portfolio.period).description}
          </Text>
          <Text variant="heading">{portfolio.person.displayLabel}</Text>
          <Text variant="caption" color="secondary">
            {describePerson(context)}
          </Text>
        </Column>
        <PentadMark size={40} />
      </Row>
      <Divider />
      <StatisticStrip
        items={[
          { value: portfolio.totals.earnedPoints, label: t('totals.points'), tone: 'primary' },
          { value: portfolio.entries.length, label: t('totals.entries') },
          { value: portfolio.attachments.length, label: t('totals.files') },
        ]}
      />
      {portfolio.entries.length > 0 && <Divider />}
      {recordedYears.map((year) => (
        <View key={year.startDate} accessible>
          <Row justify="space-between">
            <Text variant="rowTitle">{t('cycle:year', { yearNumber: year.yearNumber })}</Text>
            <Text variant="rowTitle">{`${year.earnedPoints}/${year.target}`}</Text>
          </Row>
          <Text variant="caption" color="secondary">
            {joinDetails([
              formatFullDateRange(year.startDate, year.endDate, language),
              t('entryCount', { count: year.entries.length }),
            ])}
          </Text>
        </View>
      ))}
      {uncountedCount > 0 && (
        <View accessible>
          <Text variant="rowTitle">{t('points:uncounted.title')}</Text>
          <Text variant="caption" color="secondary">
            {t('entryCount', { count: uncountedCount })}
          </Text>
        </View>
      )}
    </Card>
  );
}
