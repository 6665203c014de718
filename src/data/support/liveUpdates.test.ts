import { EventEmitter } from 'node:events';

import { focusManager, onlineManager } from '@tanstack/react-query';

import type { ThreadSocket } from '@/api/threadSocket';
import { addCleanup } from '@test/cleanup';

import { watchThreads } from './liveUpdates';

function startWatching() {
  const socket = Object.assign(new EventEmitter(), {
    connected: false,
    active: false,
    connect: () => (socket.active = true),
    disconnect: () => (socket.active = false),
  });
  const refreshThreads = jest.fn();
  const controller = new AbortController();

  jest.useFakeTimers();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  watchThreads(socket as unknown as ThreadSocket, refreshThreads, controller.signal);
  addCleanup(() => jest.useRealTimers());
  addCleanup(() => controller.abort());

  return { socket, refreshThreads, controller };
}

it.each(['connect', 'message:new', 'thread:status'])('refreshes on %s', (eventName) => {
  const { socket, refreshThreads } = startWatching();

  socket.emit(eventName);

  expect(refreshThreads).toHaveBeenCalledTimes(1);
});

it('polls every 30 s while the socket is down', () => {
  const { refreshThreads } = startWatching();

  jest.advanceTimersByTime(89_999);

  expect(refreshThreads).toHaveBeenCalledTimes(2);
});

it('does not poll while the socket is connected', () => {
  const { socket, refreshThreads } = startWatching();

  socket.connected = true;
  jest.advanceTimersByTime(90_000);

  expect(refreshThreads).not.toHaveBeenCalled();
});

it('holds a connection only in the foreground', () => {
  const { socket } = startWatching();

  focusManager.setFocused(false);
  expect(socket.active).toBe(false);

  focusManager.setFocused(true);
  expect(socket.active).toBe(true);
});

it('stops when the session ends', () => {
  const { socket, refreshThreads, controller } = startWatching();

  controller.abort();
  jest.advanceTimersByTime(90_000);

  expect(socket.active).toBe(false);
  expect(refreshThreads).not.toHaveBeenCalled();
});
