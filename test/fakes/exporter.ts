import { zipSync } from 'fflate';

import type { ExportDirectory, Exporter, ExportMimeType } from '@/platform/exporter';

import type { FakeFileStore } from './fileStore';

export interface SharedFile {
  name: string;
  mimeType: ExportMimeType;
  content: Buffer;
}

/** Builds real ZIP archives in memory. A "PDF" holds its document's HTML, so tests can read it. */
export class FakeExporter implements Exporter {
  readonly sharedFiles: SharedFile[] = [];

  /** Runs before each PDF is written. A test replaces it to delay or fail the export. */
  onPrint: () => Promise<void> = async () => undefined;

  private readonly directories: Map<string, Uint8Array>[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  listStoredPaths(): string[] {
    return this.directories.flatMap((files) => [...files.keys()]);
  }

  async createDirectory(): Promise<ExportDirectory> {
    const files = new Map<string, Uint8Array>();

    this.directories.push(files);

    return {
      writeText: async (path, text) => {
        files.set(path, Buffer.from(text));
      },
      writePdf: async (path, { html }) => {
        await this.onPrint();
        files.set(path, Buffer.from(html));
      },
      copyFile: async (path, sourceUri) => {
        files.set(path, this.fileStore.getContent(sourceUri));
      },
      writeArchive: async (path) => {
        files.set(path, zipSync(Object.fromEntries(files), { level: 0 }));
      },
      shareFile: async (name, mimeType) => {
        const content = files.get(name);

        if (!content) {
          throw new Error(`export directory has no file at path "${name}"`);
        }

        this.sharedFiles.push({ name, mimeType, content: Buffer.from(content) });
      },
      deleteFiles: async () => files.clear(),
    };
  }

  async deleteAllFiles(): Promise<void> {
    this.directories.forEach((files) => files.clear());
  }
}
