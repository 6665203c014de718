import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

export interface TcpProxy {
  url: string;
  /** While disconnected, the proxy drops its open connections and every new one. */
  setConnected: (isConnected: boolean) => void;
  close: () => void;
}

export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let acceptsConnections = true;

  function forward(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (!acceptsConnections) {
      client.destroy();

      return;
    }

    const upstream = connect({ host: target.hostname, port: Number(target.port), noDelay: true });

    forward(client, upstream);
    forward(upstream, client);
  });

  function setConnected(isConnected: boolean): void {
    acceptsConnections = isConnected;

    if (!isConnected) {
      sockets.forEach((socket) => socket.destroy());
    }
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setConnected,
    close: () => {
      setConnected(false);
      server.close();
    },
  };
}
