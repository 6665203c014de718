import { zipSync } from 'fflate';

import type { ExportDirectory, Exporter, ExportMimeType } from '@/platform/exporter';

export interface SharedFile {
  name: string;
  mimeType: ExportMimeType;
  content: Buffer;
}

type ReadFile = (uri: string) => Uint8Array | Promise<Uint8Array>;

/** Builds real ZIP archives in memory. A "PDF" holds its document's HTML, so tests can read it. */
export class FakeExporter implements Exporter {
  readonly sharedFiles: SharedFile[] = [];

  /** Runs before each PDF is written. A test replaces it to delay or fail the export. */
  onPrint: () => Promise<void> = async () => undefined;

  private readonly directories: Map<string, Uint8Array>[] = [];
  private readonly readFile: ReadFile;

  constructor(readFile: ReadFile) {
    this.readFile = readFile;
  }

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
        files.set(path, await this.readFile(sourceUri));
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

  async encodePhoto(sourceUri: string): Promise<string> {
    const content = Buffer.from(await this.readFile(sourceUri));

    return `data:image/jpeg;base64,${content.toString('base64')}`;
  }

  async deleteAllFiles(): Promise<void> {
    this.directories.forEach((files) => files.clear());
  }
}
