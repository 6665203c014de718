import { zipSync } from 'fflate';

import type { ExportDirectory, Exporter } from '@/platform/exporter';

/** Keeps files in memory, prints through the dev server at `apiUrl`, and shares by downloading. */
export function createPreviewExporter(apiUrl: string): Exporter {
  return {
    createDirectory: async () => createMemoryDirectory(apiUrl),
    // No file outlives its directory.
    deleteAllFiles: async () => undefined,
  };
}

function createMemoryDirectory(apiUrl: string): ExportDirectory {
  const files = new Map<string, Uint8Array>();

  return {
    writeText: async (path, text) => {
      files.set(path, new TextEncoder().encode(text));
    },
    writePdf: async (path, { html }) => {
      files.set(path, await fetchBytes(`${apiUrl}/dev/print`, { method: 'POST', body: html }));
    },
    copyFile: async (path, sourceUri) => {
      files.set(path, await fetchBytes(sourceUri));
    },
    writeArchive: async (path) => {
      files.set(path, zipSync(Object.fromEntries(files), { level: 0 }));
    },
    shareFile: async (path, mimeType) => {
      const bytes = files.get(path);

      if (!bytes) {
        throw new Error(`export directory has no file at path "${path}"`);
      }

      downloadFile(new File([new Uint8Array(bytes)], path, { type: mimeType }));
    },
    deleteFiles: async () => files.clear(),
  };
}

async function fetchBytes(url: string, options?: RequestInit): Promise<Uint8Array> {
  const response = await fetch(url, options);

  if (!response.ok) {
    throw new Error(`${url} returned status ${response.status}: ${await response.text()}`);
  }

  return new Uint8Array(await response.arrayBuffer());
}

function downloadFile(file: File): void {
  const link = document.createElement('a');

  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
