import { unzipSync } from 'fflate';

export interface Archive {
  /** In alphabetical order. */
  paths: string[];
  readBytes: (path: string) => Buffer;
  readText: (path: string) => string;
}

export function openArchive(content: Uint8Array): Archive {
  const files = unzipSync(content);

  function readBytes(path: string): Buffer {
    const bytes = files[path];

    if (!bytes) {
      throw new Error(`archive has no file at path "${path}"`);
    }

    return Buffer.from(bytes);
  }

  return {
    paths: Object.keys(files).sort(),
    readBytes,
    readText: (path) => readBytes(path).toString(),
  };
}
