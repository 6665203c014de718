import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { SheetVisibility } from '@/components/ui/useSheet';
import type { BulkRecipients } from '@/domain/bulkCredits';
import type { CourseSummary } from '@/domain/courses';
import { MAX_PERSON_ENTRY_COUNT } from '@/domain/credits';
import type { Person } from '@/domain/models';
import { compareText } from '@/lib/compareText';

export interface BulkResult extends BulkRecipients {
  action: 'plan' | 'record';
  course: CourseSummary;
}

export function BulkResultSheet({
  result,
  ...sheet
}: SheetVisibility & { result: BulkResult }): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const { action, course, eligible, duplicate, overLimit } = result;

  return (
    <Sheet
      {...sheet}
      title={t(`bulk.${action}.title`)}
      subtitle={course.title}
      footer={<Button label={t('common:actions.done')} onPress={sheet.onClose} />}
    >
      {eligible.length > 0 ? (
        <Banner tone="success" title={t(`bulk.${action}.done`, { count: eligible.length })} />
      ) : (
        <Banner tone="neutral" title={t('bulk.noChange')} />
      )}
      <NameList title={t(`bulk.${action}.duplicate`)} people={duplicate} />
      <NameList title={t('bulk.overLimit', { limit: MAX_PERSON_ENTRY_COUNT })} people={overLimit} />
    </Sheet>
  );
}

function NameList({ title, people }: { title: string; people: Person[] }): ReactElement | null {
  if (people.length === 0) {
    return null;
  }

  const names = people.map(({ displayLabel }) => displayLabel).sort(compareText);

  return (
    <Column gap="xs">
      <SectionHeader variant="overline" title={`${title} · ${people.length}`} />
      <Text>{names.join('\n')}</Text>
    </Column>
  );
}
