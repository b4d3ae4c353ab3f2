import { existsSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { scratchFolder } from '../../server/src/testing/places';
import { connect, ok } from './api';
import { launch, type Launch } from './program';

export const ADMIN = { email: 'admin@office.example', password: 'correct horse battery' };

const FIRST_START = {
  ECM_ADMIN_EMAIL: ADMIN.email,
  ECM_ADMIN_PASSWORD: ADMIN.password,
  ECM_TIME_ZONE: 'Europe/Berlin',
  ECM_CURRENCY: 'EUR',
};

export interface ServerOptions extends Launch {
  /** False leaves the store empty, waiting for its set-up link. */
  setUp?: boolean;
  /** A data folder that outlives the server; by default it gets a scratch one. */
  data?: string;
  /** A folder with the CA and certificate to start with. */
  tls?: string;
  args?: string[];
}

async function serve(data: string, port: string, options: ServerOptions) {
  const { setUp = true, args = [], env } = options;
  const run = launch(['serve', '--data', data, '--host', '127.0.0.1', '--port', port, ...args], {
    ...options,
    env: { ...(setUp && FIRST_START), ...env },
  });
  const url = await new Promise<string>((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const [, address] =
        /listens on (\S+)/.exec(run.printed.stdout) ??
        /at\n +(\S+)\n/.exec(run.printed.stdout) ??
        [];
      return address && resolve(address);
    });
    run.ended.then(
      ({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)),
      reject,
    );
  });
  return { ...run, url };
}

/** The built server as a process of its own, over https on a free loopback port. */
export async function startServer(options: ServerOptions = {}) {
  const scratch = options.data ? undefined : await scratchFolder();
  const data = options.data ?? scratch!.location;
  if (options.tls) {
    await cp(options.tls, join(data, 'tls'), { recursive: true });
  }
  let run = await serve(data, '0', options);
  const caFile = join(data, 'tls/ca.crt');
  const endpoint = {
    url: run.url,
    ca: existsSync(caFile) ? await readFile(caFile, 'utf8') : undefined,
  };
  const guest = connect(endpoint);
  const signIn = async ({ email, password }: typeof ADMIN) =>
    connect(endpoint, await ok(guest.post('/sessions', { email, password })));
  const admin = options.setUp === false ? guest : await signIn(ADMIN);

  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    run.child.kill(signal);
    return run.ended;
  };
  const start = async () => void (run = await serve(data, new URL(endpoint.url).port, options));

  let added = 0;
  return {
    ...endpoint,
    data,
    caFile,
    guest,
    admin,
    signIn,
    stop,
    /** Starts again after `stop`, at the same address and with the same data. */
    start,
    restart: () => stop().then(start),
    printed: () => run.printed,
    pid: () => run.child.pid!,
    setupLink: () => /\S+\/setup#\S+/.exec(run.printed.stdout)![0],
    /** Invites a user, who accepts with the administrator's password. */
    async addUser(roleId: string, displayName = `User ${added + 1}`) {
      const account = { email: `user${++added}@office.example`, password: ADMIN.password };
      const { email, password } = account;
      const { inviteCode } = await ok(admin.post('/users', { email, displayName, roleId }));
      const session = await ok(guest.post('/invitations/accept', { code: inviteCode, password }));
      return { ...connect(endpoint, session), ...account };
    },
    async close() {
      await stop('SIGKILL');
      await scratch?.remove();
    },
  };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
