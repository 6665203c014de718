import type { ImportKind, ParsedFiles } from '@/api/imports';
import type { ImportError, RowResult } from '@/domain/importPlan';

/** In the order of the preview: what needs attention comes first. */
export const ROW_CATEGORIES = ['invalid', 'changed', 'added', 'unchanged'] as const;

export type RowCategory = (typeof ROW_CATEGORIES)[number];
export type RowCounts = Record<RowCategory, number>;

export interface PreviewProps<Kind extends ImportKind = ImportKind> {
  title: string;
  fileName: string;
  parsedFile: ParsedFiles[Kind];
  onChooseFile: () => void;
  onSaved: (counts: RowCounts) => void;
}

export interface Question {
  id: string;
  title: string;
  message: string;
  options: { label: string; isSelected: boolean; onSelect: () => void }[];
}

export interface RowDescription {
  title: string;
  details: string;
  /** One line for each changed field. */
  changes: string[];
}

type RowContent<Values> =
  { type: 'error'; error: ImportError } | { type: 'result'; result: RowResult<Values> };

export type PreviewItem<Values> = { key: string } & (
  | { type: 'question'; question: Question }
  | { type: 'heading'; category: RowCategory | 'questions' }
  | (RowContent<Values> & { isFirst: boolean; isLast: boolean })
);

/** A row with several errors counts once. */
export function countRows(
  results: readonly RowResult<unknown>[],
  errors: readonly ImportError[],
): RowCounts {
  const counts = {
    invalid: new Set(errors.map(({ row }) => row)).size,
    changed: 0,
    added: 0,
    unchanged: 0,
  };

  for (const { outcome } of results) {
    counts[outcome] += 1;
  }

  return counts;
}

export function listQuestionItems(questions: readonly Question[]): PreviewItem<never>[] {
  if (questions.length === 0) {
    return [];
  }

  return [
    { key: 'questions', type: 'heading', category: 'questions' },
    ...questions.map((question) => ({ key: question.id, type: 'question' as const, question })),
  ];
}

export function listCategoryItems<Values>(
  category: RowCategory,
  results: readonly RowResult<Values>[],
  errors: readonly ImportError[],
): PreviewItem<Values>[] {
  const rows: RowContent<Values>[] =
    category === 'invalid'
      ? errors.map((error) => ({ type: 'error', error }))
      : results
          .filter(({ outcome }) => outcome === category)
          .map((result) => ({ type: 'result', result }));

  if (rows.length === 0) {
    return [];
  }

  return [
    { key: category, type: 'heading', category },
    ...rows.map((row, index) => ({
      ...row,
      key: `${category}-${index}`,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

/** `formatFields` gives each field's text by its label. Returns lines like "Points: 36 → 72". */
export function describeChanges<Values>(
  { previous, next }: RowResult<Values>,
  formatFields: (values: Values) => Record<string, string | undefined>,
): string[] {
  if (!previous) {
    return [];
  }

  const previousTexts = formatFields(previous);

  return Object.entries(formatFields(next))
    .filter(([label, text]) => text !== previousTexts[label])
    .map(
      ([label, text]) => `${label}: ${[previousTexts[label], text].filter(Boolean).join(' → ')}`,
    );
}
