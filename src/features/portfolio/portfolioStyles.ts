import { lightPalette } from '@/lib/theme/palettes';

const { colors } = lightPalette;

export const PORTFOLIO_STYLES = `
  .period { margin-bottom: 8pt; font-size: 11pt; }
  .notes { margin-top: 8pt; }
  .figures small { color: ${colors.textSecondary}; font-size: 11pt; font-weight: 600; }

  .date-column { width: 76pt; }
  .kind-column { width: 84pt; }
  .file-column { width: 54pt; }
  .points-column { width: 44pt; }
  .year-column { width: 170pt; }
  .total-column { width: 52pt; }
  .events-column { width: 84pt; }

  .bar-cell { vertical-align: middle; }
  .bar { display: flex; height: 6pt; overflow: hidden; border-radius: 3pt; background: ${colors.track}; }
  .bar > * { background: var(--bar); }
  .dates { margin-left: 4pt; }

  h3 { display: flex; justify-content: space-between; margin: 14pt 0 2pt; font-size: 11pt; break-after: avoid; }
  h2 + h3 { margin-top: 6pt; }
  ul { padding: 0; list-style: none; }
  li { padding: 2pt 0; break-inside: avoid; }

  figure { break-before: page; break-inside: avoid; }
  figcaption { margin-bottom: 12pt; padding-bottom: 8pt; border-bottom: 0.75pt solid ${colors.track}; }
  /* The height leaves room for the longest title, and for iOS, which prints slightly larger. */
  figure img { display: block; max-width: 100%; max-height: 600pt; margin: 0 auto; }
`;
