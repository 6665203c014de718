import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { saveChangeSet } from '@/data/records/saveChangeSet';
import { useCollection } from '@/data/records/useCollection';
import { useCreditEntryBuilder } from '@/data/records/useCreditEntryBuilder';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import { useToday } from '@/data/useToday';
import { COURSE_KINDS } from '@/domain/courses';
import { type CreditDraft, MAX_PERSON_ENTRY_COUNT } from '@/domain/credits';
import { planCreditsImport } from '@/domain/creditsImport';
import type { RowResult } from '@/domain/importPlan';
import type { CourseKind, Person } from '@/domain/models';
import { canSplitPoints, formatSplitPoints } from '@/domain/splitGroups';
import { joinDetails } from '@/lib/format/joinDetails';
import { useFormatters } from '@/lib/format/useFormatters';

import { ImportPreview } from './ImportPreview';
import {
  describeChanges,
  type PreviewProps,
  type Question,
  type RowDescription,
} from './previewItems';

export function CreditsPreview(props: PreviewProps<'credits'>): ReactElement {
  const { t } = useTranslation('staffImport');
  const recordWriter = useRecordWriter();

  const buildEntries = useCreditEntryBuilder();
  const today = useToday();
  const [kindAnswer, setKindAnswer] = useState<CourseKind>();
  const { rows } = props.parsedFile;

  // Read once, so that what is saved is what the preview showed.
  const [people] = useState(useCollection('people').records);
  const [entries] = useState(useCollection('credits').records);
  const describeResult = useCreditDescription(people);

  const plan = useMemo(() => {
    const defaultKind = kindAnswer ?? 'program';

    return planCreditsImport(rows, { people, entries, today, buildEntries, defaultKind });
  }, [rows, people, entries, today, buildEntries, kindAnswer]);

  const { overLimitPeople, uncountedCreditCount, defaultKindCount } = plan;
  const names = overLimitPeople.map(({ displayLabel }) => displayLabel).join(', ');

  const kindQuestion: Question = {
    id: 'kind',
    title: t('kind.title'),
    message: t('kind.message', { total: defaultKindCount }),
    options: COURSE_KINDS.map((kind) => ({
      label: t(`kind.${kind}`),
      isSelected: kind === kindAnswer,
      onSelect: () => setKindAnswer(kind),
    })),
  };

  return (
    <ImportPreview
      {...props}
      plan={plan}
      describeResult={describeResult}
      questions={defaultKindCount > 0 ? [kindQuestion] : []}
      unansweredCount={defaultKindCount > 0 && !kindAnswer ? 1 : 0}
      limitMessage={
        names ? t('credits.limit', { limit: MAX_PERSON_ENTRY_COUNT, names }) : undefined
      }
      notices={
        uncountedCreditCount > 0 && (
          <Banner message={t('credits.uncounted', { count: uncountedCreditCount })} />
        )
      }
      onSave={() => saveChangeSet(recordWriter, 'credits', plan)}
    />
  );
}

function useCreditDescription(
  people: readonly Person[],
): (result: RowResult<CreditDraft>) => RowDescription {
  const { t } = useTranslation(['staffImport', 'staff', 'common']);
  const { formatFullDate } = useFormatters();

  function formatFields(credit: CreditDraft): Record<string, string | undefined> {
    return {
      [t('columns.points')]: String(credit.points),
      [t('columns.kind')]: t(`common:kind.${credit.kind}`),
      [t('columns.provider')]: credit.provider,
      [t('columns.documentNumber')]: credit.documentNumber,
    };
  }

  return (result) => {
    const { personId, title, points, completedOn } = result.next;
    const details = [
      people.find(({ id }) => id === personId)?.displayLabel,
      formatFullDate(completedOn),
      t('common:points', { count: points }),
      canSplitPoints(points) && t('staff:bulk.split', { parts: formatSplitPoints(points) }),
    ];

    return {
      title,
      details: joinDetails(details),
      changes: describeChanges(result, formatFields),
    };
  };
}
