import { useTranslation } from 'react-i18next';

import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import { EDUCATION_LEVELS } from '@/domain/people';
import type {
  CycleQuestion,
  LevelQuestion,
  PeopleImportContext,
  PeopleImportPlan,
} from '@/domain/peopleImport';
import { useFormatters } from '@/lib/format/useFormatters';

import type { Question } from './previewItems';

const CYCLE_ANSWERS = ['correction', 'newCycle'] as const;

export type Answers = Pick<PeopleImportContext, 'levelAnswers' | 'cycleAnswers'>;

export function usePeopleQuestions(
  { levelQuestions, cycleQuestions }: PeopleImportPlan,
  { levelAnswers, cycleAnswers }: Answers,
  onChange: (answers: Answers) => void,
): { questions: Question[]; unansweredCount: number } {
  const { t } = useTranslation(['staffImport', 'common']);
  const { formatFullDate } = useFormatters();
  const getSpecialtyName = useSpecialtyName();
  const personIds = cycleQuestions.map(({ person }) => person.id);

  function buildLevelQuestion({ specialtyId, rowCount }: LevelQuestion): Question {
    return {
      id: `level-${specialtyId}`,
      title: t('level.title', { specialty: getSpecialtyName(specialtyId) }),
      message: t('level.message', { total: rowCount }),
      options: EDUCATION_LEVELS.map((level) => ({
        label: t(`common:educationLevel.${level}`),
        isSelected: levelAnswers[specialtyId] === level,
        onSelect: () =>
          onChange({ cycleAnswers, levelAnswers: { ...levelAnswers, [specialtyId]: level } }),
      })),
    };
  }

  function buildCycleOptions(ids: readonly string[]): Question['options'] {
    return CYCLE_ANSWERS.map((answer) => ({
      label: t(`cycle.${answer}`),
      isSelected: ids.every((id) => cycleAnswers[id] === answer),
      onSelect: () => {
        const newAnswers = Object.fromEntries(ids.map((id) => [id, answer]));

        onChange({ levelAnswers, cycleAnswers: { ...cycleAnswers, ...newAnswers } });
      },
    }));
  }

  function buildCycleQuestion({ person, cycleStart }: CycleQuestion): Question {
    return {
      id: `cycle-${person.id}`,
      title: person.displayLabel,
      message: t('cycle.message', {
        previousDate: formatFullDate(person.cycleStart),
        nextDate: formatFullDate(cycleStart),
      }),
      options: buildCycleOptions([person.id]),
    };
  }

  const allCyclesQuestion: Question = {
    id: 'cycle-all',
    title: t('cycle.allTitle', { total: personIds.length }),
    message: t('cycle.allMessage'),
    options: buildCycleOptions(personIds),
  };

  return {
    questions: [
      ...levelQuestions.map(buildLevelQuestion),
      ...(personIds.length > 1 ? [allCyclesQuestion] : []),
      ...cycleQuestions.map(buildCycleQuestion),
    ],
    unansweredCount:
      levelQuestions.filter(({ specialtyId }) => !levelAnswers[specialtyId]).length +
      personIds.filter((id) => !cycleAnswers[id]).length,
  };
}
