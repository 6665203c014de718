import { io, type Socket } from 'socket.io-client';

/** Without `threadId`, any thread may have changed. */
interface ThreadEvent {
  threadId?: string;
}

interface ServerEvents {
  'message:new': (event: ThreadEvent) => void;
  'thread:status': (event: ThreadEvent) => void;
}

export type ThreadSocket = Socket<ServerEvents, Record<string, never>>;

/** Returns a socket that is not connected yet. Each connection uses the current token. */
export function createThreadSocket(apiUrl: string, getToken: () => string): ThreadSocket {
  // socket.io-client would read the path of `apiUrl` as a namespace.
  const { origin, pathname } = new URL(apiUrl);

  return io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io/`,
    transports: ['websocket'],
    auth: (sendAuth) => sendAuth({ token: getToken() }),
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
}
