import { once } from 'node:events';
import type { Server as TlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS, SECOND_MS } from '@ecm/core/common';
import { Problem } from '@ecm/core/problems';
import type { FastifyInstance } from 'fastify';
import { startBackground } from '../background';
import { serveWebClient } from '../http/web-client';
import { OperatorError } from '../operator-error';
import { createServer } from '../server';
import { firstStart } from './first-start';
import { banner } from './serve-banner';
import type { ServeOptions } from './serve-options';
import { chooseTransport, type Certificate, type Transport } from './serve-transport';
import { openStore, prepareFolder, storePlaces } from './store-options';

/** Where the build puts the parts that the server loads at run time. */
export interface Bundle {
  webClient: string;
  documentWorker: string;
}

const CERTIFICATE_CHECK_MS = 5 * MINUTE_MS;
const SHUTDOWN_GRACE_MS = 10 * SECOND_MS;

const LISTEN_FAULTS: Record<string, string> = {
  EADDRINUSE: 'the port is taken. Stop what uses it, or choose another with --port',
  EACCES: 'this user may not use that port. Choose one above 1023 with --port',
  EADDRNOTAVAIL: 'this machine has no such address. Check --host',
  ENOTFOUND: 'there is no such host. Check --host',
};

async function listen(app: FastifyInstance, host: string, port: number): Promise<number> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const cause = LISTEN_FAULTS[error.code ?? ''] ?? error.message;
    throw new OperatorError(`Cannot listen on port ${port}: ${cause}.`);
  });
  return (app.server.address() as AddressInfo).port;
}

/** Takes up a renewed certificate, or one for a changed address, with no restart. */
function keepCertificateCurrent(app: FastifyInstance, transport: Transport): void {
  const apply = (next?: Certificate): void =>
    next && (app.server as TlsServer).setSecureContext({ cert: next.cert, key: next.key });
  setInterval(() => {
    transport
      .certificate()
      .then(apply)
      .catch(err => app.log.error({ err }, 'The certificate could not be renewed.'));
  }, CERTIFICATE_CHECK_MS).unref();
}

/** Lets running requests end, and cuts off those that take too long. */
async function drain(app: FastifyInstance): Promise<void> {
  const idle = setInterval(() => app.server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(cutOff);
}

export async function serve(options: ServeOptions, bundle: Bundle): Promise<void> {
  const stopAsked = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  // A terminal's Ctrl-C arrives twice under npm, and the second must not cut the shutdown short.
  process.on('SIGINT', () => undefined);

  const { publicUrl, behindProxy } = options;
  const places = storePlaces(options);
  const transport = chooseTransport(options, places.tls);
  await prepareFolder(places.folder);
  const { database, storage } = await openStore(places);
  try {
    const certificate = await transport.certificate();
    const basePath = publicUrl?.pathname.replace(/\/+$/, '') ?? '';
    const { app, context } = createServer({
      database,
      storage,
      documentWorker: bundle.documentWorker,
      now: () => new Date(),
      tls: certificate && { cert: certificate.cert, key: certificate.key },
      basePath,
      behindProxy,
      logger: { level: 'warn', stream: process.stderr },
    });
    app.get('/ca.crt', (_, reply) =>
      certificate?.authority
        ? reply.type('application/x-x509-ca-cert').send(certificate.authority)
        : reply.send(new Problem('not_found')),
    );
    await serveWebClient(app, bundle.webClient, basePath);

    const setupCode = await firstStart(context);
    const { host } = transport;
    const port = await listen(app, host, options.port);
    const stopBackground = startBackground(context);
    keepCertificateCurrent(app, transport);
    console.log(banner({ host, port, publicUrl, places, certificate, setupCode }));

    await stopAsked;
    await Promise.all([stopBackground(), drain(app)]);
  } finally {
    await database.close();
  }
}
