import { onlineManager } from '@tanstack/react-query';

import { addCleanup } from '@test/cleanup';

import { createSyncScheduler } from './syncScheduler';

jest.useFakeTimers();

function createScheduler(sync: () => Promise<void>) {
  const controller = new AbortController();

  addCleanup(() => controller.abort());

  return { ...createSyncScheduler(sync, controller.signal), controller };
}

it('serves all requests made during a run with one more run', async () => {
  const sync = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const { requestSync } = createScheduler(sync);
  void requestSync();
  await jest.advanceTimersByTimeAsync(50);

  void requestSync();
  void requestSync();
  await jest.advanceTimersByTimeAsync(1000);

  expect(sync).toHaveBeenCalledTimes(2);
});

it('doubles the delay after each failure', async () => {
  const sync = jest.fn().mockRejectedValue(new Error('offline'));
  await createScheduler(sync).requestSync();

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(sync).toHaveBeenCalledTimes(4);
});

it('still retries every minute after an hour of failures', async () => {
  const sync = jest.fn().mockRejectedValue(new Error('offline'));
  await createScheduler(sync).requestSync();
  await jest.advanceTimersByTimeAsync(3_600_000);
  sync.mockClear();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sync).toHaveBeenCalled();
});

it('runs when the device comes back online', async () => {
  const sync = jest.fn().mockResolvedValue(undefined);
  createScheduler(sync);

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sync).toHaveBeenCalledTimes(1);
});

it('stops retrying when its signal aborts', async () => {
  const sync = jest.fn().mockRejectedValue(new Error('offline'));
  const { requestSync, controller } = createScheduler(sync);
  await requestSync();

  controller.abort();
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(sync).toHaveBeenCalledTimes(1);
});
