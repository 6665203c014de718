import type { PortfolioYear } from '@/domain/portfolio';
import { html, type SafeHtml } from '@/lib/export/html';
import { formatFullDate } from '@/lib/format/formatters';

import { type CollectedFile, formatFileNumber, type MissingFile } from './collectFiles';
import type { DocumentContext } from './exportContext';
import { describeMissingFile, describePeriod, describePerson } from './portfolioLabels';
import { renderEducation, renderEntries, renderYearTitle } from './recordTablesHtml';

/** `nextPdfName` names the PDF in which the photo pages continue, if they do. */
export function renderSummary(
  context: DocumentContext,
  files: CollectedFile[],
  nextPdfName: string | undefined,
): SafeHtml {
  const { portfolio, today, language, t } = context;
  const tableContext = {
    ...context,
    filesByUri: new Map(files.map((file) => [file.fileUri, file])),
  };
  const missingFiles = files.filter((file) => file.status !== 'included');

  const notes = [
    t('document.origin', { date: formatFullDate(today, language) }),
    files.length > 0 && t('document.fileNote'),
    nextPdfName && t('document.continuation', { nextPdfName }),
  ];

  const sections = [
    renderTotals(context),
    html`<p class="secondary notes">${notes.filter(Boolean).join(' ')}</p>`,
    portfolio.years.length > 1 && renderYearTotals(context),
    portfolio.entries.length > 0 && renderEntries(tableContext),
    portfolio.education.length > 0 && renderEducation(tableContext),
    missingFiles.length > 0 && renderMissingFiles(context, missingFiles),
  ];

  return html`
    <header class="masthead">
      <div class="overline">${t('document.heading')}</div>
      <h1>${portfolio.person.displayLabel}</h1>
      <p>${describePerson(context)}</p>
    </header>
    ${sections}
  `;
}

function renderTotals(context: DocumentContext): SafeHtml {
  const { t } = context;
  const { period, totals, entries } = context.portfolio;
  const { label, description } = describePeriod(context, period);
  const target = period.type !== 'all' && html`<small> / ${period.target}</small>`;

  return html`
    <p class="period"><span class="strong">${label}</span> · ${description}</p>
    <div class="figures">
      <div><b>${totals.earnedPoints}${target}</b>${t('totals.points')}</div>
      <div><b class="tone-primary">${totals.programPoints}</b>${t('totals.program')}</div>
      <div><b class="tone-event">${totals.eventPoints}</b>${t('totals.event')}</div>
      <div><b>${entries.length}</b>${t('totals.entries')}</div>
    </div>
  `;
}

function renderYearTotals(context: DocumentContext): SafeHtml {
  const { portfolio, t } = context;

  return html`
    <h2>${t('document.yearTotals')}</h2>
    <table>
      <thead>
        <tr>
          <th class="year-column">${t('columns.year')}</th>
          <th></th>
          <th class="number total-column">${t('points:kinds.program')}</th>
          <th class="number events-column">${t('points:kinds.event')}</th>
          <th class="number total-column">${t('columns.total')}</th>
        </tr>
      </thead>
      <tbody>
        ${portfolio.years.map((year) => renderYearRow(context, year))}
      </tbody>
    </table>
  `;
}

function renderYearRow(context: DocumentContext, year: PortfolioYear): SafeHtml {
  const percentPerPoint = 100 / Math.max(year.target, year.earnedPoints);

  return html`<tr>
    <td>${renderYearTitle(context, year)}</td>
    <td class="bar-cell">
      <div class="bar">
        <div class="tone-primary" style="width: ${year.programPoints * percentPerPoint}%"></div>
        <div class="tone-event" style="width: ${year.eventPoints * percentPerPoint}%"></div>
      </div>
    </td>
    <td class="number">${year.programPoints}</td>
    <td class="number">${year.eventPoints}</td>
    <td class="number"><b>${year.earnedPoints}</b> / ${year.target}</td>
  </tr>`;
}

function renderMissingFiles(context: DocumentContext, files: MissingFile[]): SafeHtml {
  const items = files.map(
    (file) => html`<li><b>${formatFileNumber(file)}</b> ${describeMissingFile(context, file)}</li>`,
  );

  return html`
    <h2 class="tone-danger">${context.t('missing.heading')}</h2>
    <ul>
      ${items}
    </ul>
  `;
}
