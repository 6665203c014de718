const cleanups: (() => unknown)[] = [];

/** Registers `cleanup` to run after the current Jest test. The last one registered runs first. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
}
