import { createSerialExecutor } from '@/lib/serialExecutor';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

// Android cannot read an AsyncStorage value over 2 MB. A UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 500_000;
const MANIFEST_PREFIX = '#chunks:';
const CHUNK_KEY_SEPARATOR = '#chunk:';

/** Stored in place of a long value. Writing it switches to the new chunks in one step. */
interface Manifest {
  generation: number;
  chunkCount: number;
}

/** Wraps `storage` so that values have no length limit and operations run in call order. */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  const runSerially = createSerialExecutor();

  async function getItem(key: string): Promise<string | null> {
    const storedValue = await storage.getItem(key);
    const manifest = parseManifest(storedValue);

    if (!manifest) {
      return storedValue;
    }

    const chunkKeys = listChunkKeys(key, manifest);
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));

    return chunks.includes(null) ? null : chunks.join('');
  }

  async function setItem(key: string, value: string): Promise<void> {
    const previousManifest = parseManifest(await storage.getItem(key));

    if (value.length <= MAX_CHUNK_LENGTH && !value.startsWith(MANIFEST_PREFIX)) {
      await storage.setItem(key, value);
    } else {
      await setChunks(key, splitValue(value), previousManifest?.generation === 0 ? 1 : 0);
    }

    if (previousManifest) {
      await storage.removeItems(listChunkKeys(key, previousManifest));
    }
  }

  async function setChunks(key: string, chunks: string[], generation: number): Promise<void> {
    for (const [index, chunk] of chunks.entries()) {
      await storage.setItem(buildChunkKey(key, generation, index), chunk);
    }

    const manifest: Manifest = { generation, chunkCount: chunks.length };

    await storage.setItem(key, MANIFEST_PREFIX + JSON.stringify(manifest));
  }

  async function removeItems(keys: readonly string[]): Promise<void> {
    const keySet = new Set(keys);
    const storedKeys = (await storage.listKeys()).filter((key) => keySet.has(getOwnerKey(key)));

    if (storedKeys.length > 0) {
      await storage.removeItems(storedKeys);
    }
  }

  // The chunks of an interrupted write are listed under their key, so clearing removes them too.
  async function listKeys(): Promise<string[]> {
    return [...new Set((await storage.listKeys()).map(getOwnerKey))];
  }

  return {
    getItem: (key) => runSerially(() => getItem(key)),
    setItem: (key, value) => runSerially(() => setItem(key, value)),
    removeItems: (keys) => runSerially(() => removeItems(keys)),
    listKeys: () => runSerially(listKeys),
  };
}

function parseManifest(storedValue: string | null): Manifest | undefined {
  return storedValue?.startsWith(MANIFEST_PREFIX)
    ? (JSON.parse(storedValue.slice(MANIFEST_PREFIX.length)) as Manifest)
    : undefined;
}

function buildChunkKey(key: string, generation: number, index: number): string {
  return `${key}${CHUNK_KEY_SEPARATOR}${generation}:${index}`;
}

function listChunkKeys(key: string, { generation, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, index) => buildChunkKey(key, generation, index));
}

function getOwnerKey(storedKey: string): string {
  return storedKey.split(CHUNK_KEY_SEPARATOR)[0] ?? storedKey;
}

function splitValue(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;

  while (start < value.length) {
    // Native storage holds UTF-8, which cannot represent half of a surrogate pair.
    const splitsSurrogatePair = (value.codePointAt(start + MAX_CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_CHUNK_LENGTH - (splitsSurrogatePair ? 1 : 0);

    chunks.push(value.slice(start, end));
    start = end;
  }

  return chunks;
}
