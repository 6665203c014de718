import type { DateString } from '@/domain/dates';
import type { CreditEntry } from '@/domain/models';
import type { PortfolioYear } from '@/domain/portfolio';
import { html, type HtmlValue, type SafeHtml } from '@/lib/export/html';
import { formatFullDate, formatFullDateRange } from '@/lib/format/formatters';
import { joinDetails } from '@/lib/format/joinDetails';

import { type CollectedFile, formatFileNumber } from './collectFiles';
import type { DocumentContext } from './exportContext';

interface TableContext extends DocumentContext {
  filesByUri: Map<string, CollectedFile>;
}

/** A credit entry or an education record, which has no points. */
interface RecordRow {
  date: DateString;
  title: string;
  kindName: string;
  issuer?: string;
  documentNumber?: string;
  fileUri?: string | null;
  points?: number;
}

export function renderYearTitle({ t, language }: DocumentContext, year: PortfolioYear): SafeHtml {
  const dates = formatFullDateRange(year.startDate, year.endDate, language);

  return html`<span>
    <b>${t('cycle:year', { yearNumber: year.yearNumber })}</b>
    <span class="secondary dates">${dates}</span>
  </span>`;
}

export function renderEntries(context: TableContext): SafeHtml {
  const { portfolio, t } = context;

  const groups = portfolio.years.map((year) => {
    const total = html`<span class="number">${year.earnedPoints} / ${year.target}</span>`;

    return renderEntryGroup(context, [renderYearTitle(context, year), total], year.entries);
  });

  return html`
    <h2>${t('document.entries')}</h2>
    ${groups} ${renderEntryGroup(context, t('points:uncounted.title'), portfolio.uncountedEntries)}
  `;
}

export function renderEducation(context: TableContext): HtmlValue {
  const { portfolio, t } = context;

  const rows = portfolio.education.map((record) => ({
    ...record,
    date: record.issuedOn,
    kindName: t(`education:kinds.${record.kind}`),
    issuer: record.institution,
    fileUri: record.scanUri,
  }));

  return [html`<h2>${t('document.education')}</h2>`, renderTable(context, rows)];
}

function renderEntryGroup(
  context: TableContext,
  heading: HtmlValue,
  entries: CreditEntry[],
): HtmlValue {
  const rows = entries.map((entry) => ({
    ...entry,
    date: entry.completedOn,
    kindName: context.t(`common:kind.${entry.kind}`),
    issuer: entry.provider,
    fileUri: entry.certificateUri,
  }));

  return rows.length > 0 && [html`<h3>${heading}</h3>`, renderTable(context, rows)];
}

function renderTable(context: TableContext, rows: RecordRow[]): SafeHtml {
  const { t } = context;
  const hasPoints = rows.some((row) => row.points !== undefined);

  return html`<table>
    <thead>
      <tr>
        <th class="date-column">${t('columns.date')}</th>
        <th>${t('columns.title')}</th>
        <th class="kind-column">${t('columns.kind')}</th>
        <th class="file-column">${t('columns.file')}</th>
        <th class="number points-column">${hasPoints && t('columns.points')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => renderRow(context, row))}
    </tbody>
  </table>`;
}

function renderRow(context: TableContext, row: RecordRow): SafeHtml {
  const { language, t } = context;
  const documentNumber =
    row.documentNumber && `${t('document.numberSign')}\u00A0${row.documentNumber}`;

  return html`<tr>
    <td>${formatFullDate(row.date, language)}</td>
    <td>
      <div class="strong">${row.title}</div>
      <div class="secondary">${joinDetails([row.issuer, documentNumber])}</div>
    </td>
    <td>${row.kindName}</td>
    <td>${renderFileCell(context, row)}</td>
    <td class="number strong">${row.points}</td>
  </tr>`;
}

function renderFileCell({ filesByUri, t }: TableContext, { fileUri }: RecordRow): HtmlValue {
  const file = fileUri ? filesByUri.get(fileUri) : undefined;

  if (!file) {
    return '—';
  }
  if (file.status !== 'included') {
    return [
      formatFileNumber(file),
      html`<div class="secondary tone-danger">${t('missing.mark')}</div>`,
    ];
  }

  return [formatFileNumber(file), !file.isPhoto && html` <span class="secondary">PDF</span>`];
}
