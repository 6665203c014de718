import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParseOptions } from '@/api/imports';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconComponent } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

const ENCODINGS = ['windows-1251', 'windows-1252'] as const;
const DATE_ORDERS = ['dmy', 'mdy'] as const;

interface FileQuestionProps {
  onAnswer: (options: ParseOptions) => void;
}

export function EncodingQuestion({ onAnswer }: FileQuestionProps): ReactElement {
  const { t } = useTranslation('staffImport', { keyPrefix: 'encoding' });

  const answers = ENCODINGS.map((encoding) => ({
    title: t(`${encoding}.label`),
    subtitle: t(`${encoding}.hint`),
    onPress: () => onAnswer({ encoding }),
  }));

  return (
    <QuestionLayout icon={Languages} title={t('title')} message={t('message')} answers={answers} />
  );
}

export function DateOrderQuestion({
  sampleDate,
  onAnswer,
}: FileQuestionProps & { sampleDate: string }): ReactElement {
  const { t } = useTranslation('staffImport', { keyPrefix: 'dateOrder' });

  const answers = DATE_ORDERS.map((dateOrder) => ({
    title: t(`${dateOrder}.label`),
    subtitle: t(`${dateOrder}.hint`),
    onPress: () => onAnswer({ dateOrder }),
  }));

  return (
    <QuestionLayout
      icon={CalendarDays}
      title={t('title')}
      message={t('message', { sampleDate })}
      answers={answers}
    />
  );
}

interface QuestionLayoutProps {
  icon: IconComponent;
  title: string;
  message: string;
  answers: ListRowProps[];
}

function QuestionLayout({ answers, ...question }: QuestionLayoutProps): ReactElement {
  return (
    <>
      <EmptyState isCompact {...question} />
      <ListGroup>
        {answers.map((answer) => (
          <ListRow key={answer.title} {...answer} />
        ))}
      </ListGroup>
    </>
  );
}
