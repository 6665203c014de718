import { PERSON_STATUS_TONES } from '@/components/PersonStatusBadge';
import { AT_RISK_DAYS_LEFT, PERSON_STATUSES, type PersonStatus } from '@/domain/personStatus';
import { countByStatus, type StaffMember } from '@/domain/staff';
import { html, type SafeHtml } from '@/lib/export/html';
import { buildPrintDocument } from '@/lib/export/printDocument';
import { formatFullDate } from '@/lib/format/formatters';
import { joinDetails } from '@/lib/format/joinDetails';
import type { PrintDocument } from '@/platform/exporter';

import type { ReportContext } from './reportContext';

const REPORT_STYLES = `
  .figures { gap: 6pt; font-size: 8.5pt; white-space: nowrap; }
  .distribution { display: flex; gap: 2pt; margin: 8pt 0 14pt; }
  .distribution > * { min-width: 5pt; height: 5pt; border-radius: 3pt; background: var(--bar); }
  .staff { font-size: 9pt; }
  .staff th { vertical-align: bottom; }
  .staff td { padding-top: 3pt; padding-bottom: 3pt; }
  .staff .secondary { font-size: 8pt; }
  .staff th.number { white-space: normal; }
  .rules { break-inside: avoid; font-size: 8.5pt; }
  .rules p { margin-top: 6pt; }
`;

export function buildReportDocument(context: ReportContext): PrintDocument {
  const { staff, today, language, t } = context;
  const date = formatFullDate(today, language);

  const body = html`
    <header class="masthead">
      <div class="overline">${t('common:appName')}</div>
      <h1>${t('report.title')}</h1>
      <p>${t('report.scope', { count: staff.length, date })}</p>
    </header>
    ${renderCounts(context)} ${renderTable(context)} ${renderRules(context)}
  `;

  return buildPrintDocument({
    title: `${t('report.title')}, ${date}`,
    language,
    styles: REPORT_STYLES,
    body,
  });
}

function renderCounts({ staff, t }: ReportContext): SafeHtml {
  const counts = countByStatus(staff);

  const figures = PERSON_STATUSES.map(
    (status) =>
      html`<div>
        <b class="${getToneClass(status)}">${counts[status]}</b>${t(`cycle:status.${status}`)}
      </div>`,
  );
  const segments = PERSON_STATUSES.filter((status) => counts[status] > 0).map(
    (status) => html`<div class="${getToneClass(status)}" style="flex: ${counts[status]}"></div>`,
  );

  return html`
    <div class="figures">${figures}</div>
    <div class="distribution">${segments}</div>
  `;
}

function renderTable(context: ReportContext): SafeHtml {
  const { staff, t } = context;

  return html`
    <table class="staff">
      <thead>
        <tr>
          <th style="width: 20pt">${t('report.columns.rowNumber')}</th>
          <th>${t('staffImport:columns.displayLabel')}</th>
          <th style="width: 74pt">${t('report.columns.status')}</th>
          <th class="number" style="width: 56pt">${t('report.columns.earned')}</th>
          <th class="number" style="width: 78pt">${t('report.columns.shortfall')}</th>
          <th class="number" style="width: 72pt">${t('report.columns.cycleEnd')}</th>
        </tr>
      </thead>
      <tbody>
        ${staff.map((member, index) => renderRow(context, member, index + 1))}
      </tbody>
    </table>
  `;
}

function renderRow(context: ReportContext, member: StaffMember, rowNumber: number): SafeHtml {
  const { t, language, getSpecialtyName } = context;
  const { person, status, totals, programShortfall } = member;
  const programNote = t('report.programNote', { points: programShortfall });
  const details = [
    getSpecialtyName(person.specialtyId),
    person.department,
    person.employeeNumber && t('report.employeeNumber', { number: person.employeeNumber }),
  ];

  return html`
    <tr>
      <td class="secondary">${rowNumber}</td>
      <td>
        <div class="strong">${person.displayLabel}</div>
        <div class="secondary">${joinDetails(details)}</div>
      </td>
      <td>${renderBadge(context, status)}</td>
      <td class="number">
        ${totals.earnedPoints}<span class="secondary">/${totals.cycleTarget}</span>
      </td>
      <td class="number">
        <div class="strong">${totals.shortfall}</div>
        ${programShortfall > 0 && html`<div class="secondary">${programNote}</div>`}
      </td>
      <td class="number">${formatFullDate(totals.endDate, language)}</td>
    </tr>
  `;
}

function renderRules(context: ReportContext): SafeHtml {
  const { t } = context;
  const rows = PERSON_STATUSES.map(
    (status) => html`
      <tr>
        <td style="width: 74pt">${renderBadge(context, status)}</td>
        <td>${t(`rules.${status}`, { dayCount: AT_RISK_DAYS_LEFT })}</td>
      </tr>
    `,
  );

  return html`
    <section class="rules">
      <h2>${t('rules.title')}</h2>
      <table>
        <tbody>
          ${rows}
        </tbody>
      </table>
      <p class="secondary">${t('rules.expected')} ${t('report.disclaimer')}</p>
    </section>
  `;
}

function renderBadge({ t }: ReportContext, status: PersonStatus): SafeHtml {
  return html`<span class="badge ${getToneClass(status)}">${t(`cycle:status.${status}`)}</span>`;
}

function getToneClass(status: PersonStatus): string {
  return `tone-${PERSON_STATUS_TONES[status]}`;
}
