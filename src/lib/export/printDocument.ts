import type { Language } from '@/lib/i18n/languages';
import { lightPalette } from '@/lib/theme/palettes';

import { html, type HtmlValue } from './html';
import { PRINT_STYLES } from './printStyles';

/** In PostScript points, 72 to an inch. */
interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

const A4_PAGE: PageLayout = { width: 595, height: 842, margin: 42 };

interface PrintContent {
  title: string;
  language: Language;
  /** CSS that follows `PRINT_STYLES`. It is not escaped, so it must hold no user text. */
  styles?: string;
  body: HtmlValue;
}

export function buildPrintDocument({ title, language, styles = '', body }: PrintContent): {
  html: string;
  page: PageLayout;
} {
  const styleElement = {
    markup: `<style>${buildPageRule(A4_PAGE)}${PRINT_STYLES}${styles}</style>`,
  };

  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`;

  return { html: document.markup, page: A4_PAGE };
}

// WebKit ignores the margin box, so pages printed on iOS have no numbers.
function buildPageRule({ width, height, margin }: PageLayout): string {
  return `
    @page {
      size: ${width}pt ${height}pt;
      margin: ${margin}pt;
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        color: ${lightPalette.colors.textSecondary};
        font: 8pt Roboto, system-ui, sans-serif;
      }
    }
  `;
}
