import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** A loopback relay in front of a test service, to take the service away and bring it back. */
export async function layCable(serviceUrl: string) {
  const url = new URL(serviceUrl);
  const service = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set<Socket>();
  let isSilent = false;

  const relay = createServer({ noDelay: true }, near => {
    const far = connect({ ...service, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', bytes => isSilent || to.write(bytes));
      from.on('error', () => to.destroy());
      from.on('close', () => {
        sockets.delete(from);
        to.end();
      });
    }
  });
  const listen = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening');
  const dropAll = () => sockets.forEach(socket => socket.destroy());
  await listen(0);
  url.port = String(relay.address().port);

  return {
    url: url.href,
    /** As a service that has stopped: connections break, and new ones are refused. */
    stopped() {
      relay.close();
      dropAll();
    },
    /** As a machine that hangs: connections stay open, and nothing comes back. */
    silent() {
      isSilent = true;
    },
    async mend() {
      dropAll();
      isSilent = false;
      if (!relay.listening) {
        await listen(Number(url.port));
      }
    },
  };
}
