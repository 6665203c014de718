export interface PrintDocument {
  /** A complete HTML document. It can show only images that it embeds as data URIs. */
  html: string;
  /** In PostScript points, 72 to an inch. */
  page: { width: number; height: number; margin: number };
}

export type ExportMimeType = 'application/pdf' | 'application/zip' | 'text/csv';

/** The temporary files of one export. Every `path` is relative and ASCII, and may contain `/`. */
export interface ExportDirectory {
  writeText: (path: string, text: string) => Promise<void>;
  writePdf: (path: string, document: PrintDocument) => Promise<void>;
  copyFile: (path: string, sourceUri: string) => Promise<void>;
  /** Writes a ZIP archive of every file written so far. */
  writeArchive: (path: string, signal: AbortSignal) => Promise<void>;
  /** Opens the system share sheet, and resolves when it closes. Call it last. */
  shareFile: (path: string, mimeType: ExportMimeType) => Promise<void>;
  deleteFiles: () => Promise<void>;
}

export interface Exporter {
  createDirectory: () => Promise<ExportDirectory>;
  /** Deletes the files of every export, interrupted ones included. */
  deleteAllFiles: () => Promise<void>;
}
