import { addCleanup } from './cleanup';
import { startDevServer } from './server/devServerProcess';
import { connectTestServer, type TestServer } from './server/testServer';

/** Starts an in-memory server with no users and no courses. It stops after the current test. */
export async function startFakeServer(): Promise<TestServer> {
  const serverProcess = await startDevServer('fake', ['-sample-data=false']);

  addCleanup(serverProcess.stop);

  return connectTestServer(serverProcess.url);
}
