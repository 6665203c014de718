export type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialExecutor(): SerialExecutor {
  let previousTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = previousTask.then(task);

    // The caller receives the rejection through `result`; the next task still runs.
    previousTask = result.catch(() => undefined);

    return result;
  };
}
