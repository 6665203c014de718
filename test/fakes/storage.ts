import type { KeyValueStorage, SecureStorage } from '@/platform/keyValueStorage';

// Android's limits: the cursor window, and the database size that our config plugin sets.
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 512 * 1024 * 1024;

/** AsyncStorage as Android has it: UTF-8 values, a limit on each read, and a limit in total. */
export class FakeStorage implements KeyValueStorage {
  /** Set it to 0 to simulate a full device. */
  capacityBytes = MAX_TOTAL_BYTES;
  storedBytes = 0;
  writtenBytes = 0;

  private readonly values = new Map<string, Buffer>();

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key);

    if (value && value.length > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}", ${value.length} bytes`);
    }

    return value?.toString() ?? null;
  }

  async setItem(key: string, text: string): Promise<void> {
    const value = Buffer.from(text);
    const storedBytes = this.storedBytes - this.getByteCount(key) + value.length;

    if (storedBytes > this.capacityBytes) {
      throw new Error('database or disk is full');
    }

    this.values.set(key, value);
    this.storedBytes = storedBytes;
    this.writtenBytes += value.length;
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.storedBytes -= this.getByteCount(key);
      this.values.delete(key);
    }
  }

  async listKeys(): Promise<string[]> {
    return [...this.values.keys()].sort();
  }

  private getByteCount(key: string): number {
    return this.values.get(key)?.length ?? 0;
  }
}

export function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();

  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
