import { ADMIN, startServer } from '../../e2e/support/server';
import { fillDemo } from './fill';

async function main(): Promise<void> {
  const server = await startServer();
  // npm and the terminal each send the signal, so the listeners stay until the data is deleted.
  const stopped = new Promise(resolve =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, resolve)),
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
