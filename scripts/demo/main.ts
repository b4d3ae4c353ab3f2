import { once } from 'node:events';
import { ADMIN, startServer } from '../../e2e/support/server';
import { fillDemo } from './fill';

async function main(): Promise<void> {
  const server = await startServer();
  const stopped = Promise.race(
    ['SIGINT', 'SIGTERM', 'SIGHUP'].map(signal => once(process, signal)),
  );
  try {
    const { editor, member } = await fillDemo(server);
    console.log(`The demo runs at ${server.url}, for this computer only.
Its certificate is self-made, so the browser warns once.

  Administrator  ${ADMIN.email}
  Editor         ${editor.email}
  Member         ${member.email}
  Password       ${ADMIN.password}

Ctrl+C ends it and deletes its data.`);
    await stopped;
  } finally {
    await server.close();
  }
}

void main();
