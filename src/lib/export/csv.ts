import type { Language } from '@/lib/i18n/languages';

/** A string stays text in a spreadsheet. `date` is `YYYY-MM-DD`, which every Excel locale parses. */
export type CsvCell = string | number | { date: string } | null | undefined;

// Excel splits a CSV file at its locale's list separator.
const DELIMITERS: Record<Language, string> = { en: ',', ru: ';' };

// Without it, Excel decodes the file with the system code page.
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_PATTERN = /^\s*[=+\-@]/;

// Excel would convert "0012" to 12, "772401234567" to 7.72E+11, and "12/3" to a date.
const NUMBER_LIKE_PATTERN = /^\d[\d\s.,:/%eE+-]*$/;

export function formatCsv(rows: readonly (readonly CsvCell[])[], language: Language): string {
  const lines = rows.map((row) => `${row.map(formatCell).join(DELIMITERS[language])}\r\n`);

  return BYTE_ORDER_MARK + lines.join('');
}

function formatCell(cell: CsvCell): string {
  if (cell === null || cell === undefined) {
    return '';
  }
  if (typeof cell === 'number') {
    return String(cell);
  }

  return typeof cell === 'string' ? quoteText(preventConversion(cell)) : cell.date;
}

/** A formula gets an apostrophe, because some spreadsheets trim the invisible tab on import. */
function preventConversion(text: string): string {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }

  return NUMBER_LIKE_PATTERN.test(text) ? `\t${text}` : text;
}

function quoteText(text: string): string {
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}
