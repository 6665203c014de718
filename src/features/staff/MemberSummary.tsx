import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PERSON_STATUS_TONES } from '@/components/PersonStatusBadge';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import { StatisticStrip } from '@/components/ui/StatisticStrip';
import { useToday } from '@/data/useToday';
import { countDaysBetween } from '@/domain/dates';
import { AT_RISK_DAYS_LEFT, calculateExpectedPoints } from '@/domain/personStatus';
import type { StaffMember } from '@/domain/staff';
import { useFormatters } from '@/lib/format/useFormatters';

interface MemberSummaryProps {
  member: StaffMember;
  onAddCredit: () => void;
}

/** A person's figures, and the rule that gives them their status. */
export function MemberSummary({ member, onAddCredit }: MemberSummaryProps): ReactElement {
  const { t } = useTranslation(['staff', 'cycle']);
  const { formatFullDate } = useFormatters();
  const today = useToday();
  const { status, totals, programShortfall } = member;
  const expectedPoints = calculateExpectedPoints(totals, today);

  function getStatusReason(): string {
    if (status !== 'atRisk' && status !== 'behind') {
      return t(`rules.${status}`);
    }

    return countDaysBetween(today, totals.endDate) <= AT_RISK_DAYS_LEFT
      ? t('member.deadline', { date: formatFullDate(totals.endDate) })
      : t('member.deficit', { count: expectedPoints - totals.earnedPoints });
  }

  const programNote =
    programShortfall > 0 && t('member.programShortfall', { points: programShortfall });

  return (
    <Column gap="lg">
      <StatisticStrip
        items={[
          { value: totals.earnedPoints, label: t('member.earned') },
          { value: expectedPoints, label: t('member.expected') },
          { value: totals.shortfall, label: t('member.shortfall') },
        ]}
      />
      <Banner
        tone={PERSON_STATUS_TONES[status]}
        title={t(`cycle:status.${status}`)}
        message={[getStatusReason(), programNote].filter(Boolean).join(' ')}
        actions={
          status === 'noRecords' ? [{ label: t('member.addCredit'), onPress: onAddCredit }] : []
        }
      />
    </Column>
  );
}
