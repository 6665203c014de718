import { lightPalette } from '@/lib/theme/palettes';

const { colors, tones } = lightPalette;

const TONE_RULES = Object.entries(tones)
  .map(
    ([name, { color, tint, bar }]) =>
      `.tone-${name} { --tint: ${tint}; --bar: ${bar}; color: ${color}; }`,
  )
  .join('\n');

/** The rules that every printed document shares. Paper always takes the light palette. */
export const PRINT_STYLES = `
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body {
    color: ${colors.text};
    font: 9.5pt/1.35 -apple-system, Roboto, system-ui, sans-serif;
    overflow-wrap: break-word;
  }

  h1 { font-size: 22pt; font-weight: 800; line-height: 1.15; letter-spacing: -0.02em; }
  h2 { margin: 18pt 0 6pt; font-size: 13pt; break-after: avoid; }
  .overline, th {
    color: ${colors.textSecondary};
    font-size: 7.5pt;
    font-weight: 700;
    letter-spacing: 0.05em;
    text-transform: uppercase;
  }
  .secondary { color: ${colors.textSecondary}; font-size: 8.5pt; font-weight: 400; }
  .strong { font-weight: 600; }

  .masthead { margin-bottom: 12pt; padding-bottom: 10pt; border-bottom: 2pt solid ${colors.primary}; }
  .masthead .overline { margin-bottom: 4pt; color: ${colors.primary}; }
  .masthead p { margin-top: 3pt; color: ${colors.textSecondary}; font-size: 11pt; }

  .figures { display: flex; gap: 8pt; break-inside: avoid; }
  .figures > * { flex: 1; padding: 8pt 10pt; border-radius: 6pt; background: ${colors.card}; }
  .figures b { display: block; font-size: 18pt; font-weight: 800; line-height: 1.2; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 4.5pt 5pt; text-align: left; vertical-align: baseline; }
  th:first-child, td:first-child { padding-left: 0; }
  th:last-child, td:last-child { padding-right: 0; }
  th { border-bottom: 0.75pt solid ${colors.inputOutline}; }
  tbody td { border-bottom: 0.5pt solid ${colors.track}; }
  .number { text-align: right; font-variant-numeric: tabular-nums; white-space: nowrap; }

  .badge {
    padding: 1pt 6pt;
    border-radius: 8pt;
    background: var(--tint);
    font-size: 8pt;
    font-weight: 700;
    white-space: nowrap;
  }
  ${TONE_RULES}
`;
