import type { SafeHtml } from '@/lib/export/html';
import { buildPrintDocument } from '@/lib/export/printDocument';
import type { ExportDirectory } from '@/platform/exporter';

import type { CollectedFile } from './collectFiles';
import { type ExportContext, startStep } from './exportContext';
import { renderPhotoPage } from './photoPage';
import { PORTFOLIO_STYLES } from './portfolioStyles';
import { renderSummary } from './summaryHtml';

// expo-print takes a document, photos included, as one string, and Android's WebView refuses one
// over 15 MiB. This bound also keeps memory use independent of the number of photos.
const MAX_PHOTO_MARKUP_LENGTH = 10_000_000;

/** Writes the summary and a page for each photo. Photos that do not fit continue in further PDFs. */
export async function writePortfolioPdfs(
  context: ExportContext,
  files: CollectedFile[],
  directory: ExportDirectory,
): Promise<void> {
  const { portfolio, language, t } = context;
  const title = `${t('title')} · ${portfolio.person.displayLabel}`;
  const photos = files.filter((file) => file.status === 'included').filter((file) => file.isPhoto);

  async function writePart(
    partNumber: number,
    photoPages: SafeHtml[],
    nextPdfName?: string,
  ): Promise<void> {
    const body = [partNumber === 1 && renderSummary(context, files, nextPdfName), photoPages];

    await directory.writePdf(
      getPdfName(partNumber),
      buildPrintDocument({ title, language, styles: PORTFOLIO_STYLES, body }),
    );
  }

  let partNumber = 1;
  let photoPages: SafeHtml[] = [];

  for (const [index, photo] of photos.entries()) {
    startStep(context, { stage: 'printing', fraction: index / photos.length });

    const photoPage = await renderPhotoPage(context, photo);

    if (sumMarkupLengths([...photoPages, photoPage]) > MAX_PHOTO_MARKUP_LENGTH) {
      await writePart(partNumber, photoPages, getPdfName(partNumber + 1));
      partNumber += 1;
      photoPages = [];
    }

    photoPages.push(photoPage);
  }

  startStep(context, { stage: 'printing', fraction: 1 });
  await writePart(partNumber, photoPages);
}

function getPdfName(partNumber: number): string {
  return partNumber === 1 ? 'portfolio.pdf' : `portfolio-${partNumber}.pdf`;
}

function sumMarkupLengths(pages: SafeHtml[]): number {
  return pages.reduce((length, page) => length + page.markup.length, 0);
}
