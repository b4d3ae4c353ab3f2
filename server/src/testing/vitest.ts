import { onTestFinished } from 'vitest';
import { openTestServer } from './test-server';

export * from './index';

/** A server for the running test, closed when that test ends. */
export async function startServer(options?: Parameters<typeof openTestServer>[0]) {
  const server = await openTestServer(options);
  onTestFinished(server.close);
  return server;
}
