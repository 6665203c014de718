import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import axios from 'axios';

import type { ServerModel } from './serverModel';

export const FAULTS = ['lostRequest', 'lostResponse', 'serverError', 'expiredToken'] as const;

export type Fault = (typeof FAULTS)[number] | 'none';

export interface FaultProxy {
  url: string;
  /** The next requests get `faults` in order, and all later ones get `laterFault`. */
  setFaults: (faults: Fault[], laterFault: Fault) => void;
  close: () => void;
}

/** Stands between one device and the server, and reports each accepted write to `model`. */
export async function startFaultProxy(serverUrl: string, model: ServerModel): Promise<FaultProxy> {
  let nextFaults: Fault[] = [];
  let defaultFault: Fault = 'none';

  async function forwardRequest(request: IncomingMessage) {
    const { method, url: path = '', headers } = request;
    const body = await text(request);

    return model.runSerially(async () => {
      const response = await axios.request<string>({
        method,
        // Signing in through the dev route avoids the limit of five codes an hour.
        url: serverUrl + (path === '/auth/verify' ? '/dev/sessions' : path),
        headers,
        data: body || undefined,
        responseType: 'text',
        validateStatus: null,
      });

      if (response.status === 204) {
        model.applyWrite(String(headers['idempotency-key']), path, body);
      }

      return response;
    });
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const fault = request.url === '/auth/verify' ? 'none' : (nextFaults.shift() ?? defaultFault);

    if (fault === 'serverError' || fault === 'expiredToken') {
      response.writeHead(fault === 'serverError' ? 503 : 401).end();
    } else if (fault === 'lostRequest') {
      response.destroy();
    } else if (fault === 'lostResponse') {
      await forwardRequest(request);
      response.destroy();
    } else {
      const { status, data } = await forwardRequest(request);

      response.writeHead(status).end(data);
    }
  }

  // A device that crashes mid-request closes its connection, which rejects the body's read.
  const server = createServer((request, response) =>
    handleRequest(request, response).catch(() => response.destroy()),
  );

  // Forwarding the support WebSocket would block the serial queue.
  server.on('upgrade', (_request, socket) => socket.destroy());

  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setFaults: (faults, laterFault) => {
      nextFaults = [...faults];
      defaultFault = laterFault;
    },
    close: () => server.close().closeAllConnections(),
  };
}
