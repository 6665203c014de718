import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParseOptions } from '@/api/imports';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

const ENCODINGS = ['windows-1251', 'windows-1252'] as const;
const DATE_ORDERS = ['dmy', 'mdy'] as const;

interface FileQuestionProps {
  onAnswer: (options: ParseOptions) => void;
}

export function EncodingQuestion({ onAnswer }: FileQuestionProps): ReactElement {
  const { t } = useTranslation('staffImport');

  return (
    <>
      <EmptyState
        isCompact
        icon={Languages}
        title={t('encoding.title')}
        message={t('encoding.message')}
      />
      <ListGroup>
        {ENCODINGS.map((encoding) => (
          <ListRow
            key={encoding}
            title={t(`encoding.${encoding}.label`)}
            subtitle={t(`encoding.${encoding}.hint`)}
            onPress={() => onAnswer({ encoding })}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function DateOrderQuestion({
  sampleDate,
  onAnswer,
}: FileQuestionProps & { sampleDate: string }): ReactElement {
  const { t } = useTranslation('staffImport');

  return (
    <>
      <EmptyState
        isCompact
        icon={CalendarDays}
        title={t('dateOrder.title')}
        message={t('dateOrder.message', { sampleDate })}
      />
      <ListGroup>
        {DATE_ORDERS.map((dateOrder) => (
          <ListRow
            key={dateOrder}
            title={t(`dateOrder.${dateOrder}.label`)}
            subtitle={t(`dateOrder.${dateOrder}.hint`)}
            onPress={() => onAnswer({ dateOrder })}
          />
        ))}
      </ListGroup>
    </>
  );
}
