import { fitSize } from '@/data/files/compressPhoto';
import { html, type SafeHtml } from '@/lib/export/html';
import { formatFullDate } from '@/lib/format/formatters';
import { joinDetails } from '@/lib/format/joinDetails';
import { logError } from '@/lib/logError';

import { formatFileNumber, type IncludedFile } from './collectFiles';
import type { ExportContext } from './exportContext';

// About 170 dpi on an A4 page. The archive also holds each photo at its full quality.
const PRINT_DIMENSION_PX = 1400;
const PRINT_QUALITY = 0.6;

// A function call takes a limited number of arguments.
const BASE64_CHUNK_BYTES = 8192;

export async function renderPhotoPage(
  context: ExportContext,
  photo: IncludedFile,
): Promise<SafeHtml> {
  const { portfolio, language, t } = context;
  const fileLabel = t('document.file', { fileNumber: formatFileNumber(photo) });

  return html`<figure>
    <figcaption>
      <div class="overline">${joinDetails([fileLabel, portfolio.person.displayLabel])}</div>
      <div class="strong">${photo.title}</div>
      <div class="secondary">${formatFullDate(photo.date, language)}</div>
    </figcaption>
    ${await renderPhoto(context, photo)}
  </figure>`;
}

/** A damaged photo is named on its page, and does not prevent the export. */
async function renderPhoto({ services, t }: ExportContext, photo: IncludedFile): Promise<SafeHtml> {
  try {
    const image = await services.decodeImage(photo.localUri);
    const bytes = await image
      .encodeJpeg(fitSize(image, PRINT_DIMENSION_PX), PRINT_QUALITY)
      .finally(image.release);

    return html`<img alt="${photo.title}" src="data:image/jpeg;base64,${encodeBase64(bytes)}" />`;
  } catch (error) {
    logError(error);

    return html`<p class="tone-danger">${t('document.unreadablePhoto', { path: photo.path })}</p>`;
  }
}

function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';

  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_BYTES) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_BYTES));
  }

  return btoa(binaryText);
}
