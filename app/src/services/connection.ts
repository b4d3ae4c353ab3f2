import { MINUTE_MS, SECOND_MS } from '@ecm/core/common';
import { forServer, type Reason, type Verdict } from '@ecm/core/connect';
import { apiError, type ApiError } from './api-error';
import { healthService } from './health.service';

/** The signed-in user at the active server. */
export interface Connection {
  profileId: string;
  baseUrl: string;
  serverId: string;
  token: string;
  /** Names one user at one server, and is safe in a file name. */
  scope: string;
}

/** The store owns the session. This is what the services need of it. */
export interface SessionOwner {
  connection(): Connection | undefined;
  scope(): string | undefined;
  onVerdict(connection: Connection, verdict: Verdict, startedAt: string): void;
  onFailure(connection: Connection, error: ApiError): void;
}

interface Confirmation {
  token: string;
  startedAt: number;
  verdict: Promise<Verdict>;
  overdue: Promise<void>;
}

/** A server can be replaced between two calls without either of them failing. */
const CONFIRMATION_LIFETIME_MS = MINUTE_MS;

/** Away from the office, its private address often stays silent. The cache must not wait for that. */
const PATIENCE_MS = 3 * SECOND_MS;

let owner: SessionOwner | undefined;
let confirmation: Confirmation | undefined;

/** The next call checks again who answers at the address, as is due when the network may differ. */
export function doubtServer(): void {
  confirmation = undefined;
}

export function bindSession(next: SessionOwner): void {
  owner = next;
  doubtServer();
}

export const currentScope = (): string | undefined => owner?.scope();

/** The server is there, and waiting will not help: the user has to act. */
const LASTING: Reason[] = ['app_too_old', 'server_too_old', 'redirect', 'other_server'];

async function confirm(connection: Connection): Promise<Verdict> {
  const startedAt = new Date().toISOString();
  const verdict = forServer(await healthService.test(connection.baseUrl), connection);
  if (verdict.reason) {
    doubtServer();
  }
  owner?.onVerdict(connection, verdict, startedAt);
  return verdict;
}

/** Counts as offline while the verdict is late. A verdict in time leaves the result pending. */
const watchFor = (verdict: Promise<Verdict>, connection: Connection): Promise<void> =>
  new Promise(resolve => {
    const timer = setTimeout(() => {
      owner?.onFailure(connection, apiError('offline'));
      resolve();
    }, PATIENCE_MS);
    void verdict.finally(() => clearTimeout(timer));
  });

/** Resolves if the server keeps the check that is under way waiting. */
export const whenOverdue = (): Promise<void> | undefined => confirmation?.overdue;

export const errorOfReason = (reason: Reason): ApiError =>
  apiError(LASTING.includes(reason) ? reason : 'offline');

/** Refuses what belongs to a user or server that is no longer the active one. */
export function requireCurrent({ scope }: Pick<Connection, 'scope'>): void {
  if (scope !== currentScope()) {
    throw apiError('cancelled');
  }
}

/** The only way to the token: it is handed out once the server has shown the id it was issued by. */
export async function authorise(): Promise<Connection> {
  const connection = owner?.connection();
  if (!connection) {
    throw apiError('unauthorized');
  }
  const { token } = connection;
  const now = Date.now();
  if (confirmation?.token !== token || now - confirmation.startedAt > CONFIRMATION_LIFETIME_MS) {
    const verdict = confirm(connection);
    confirmation = { token, startedAt: now, verdict, overdue: watchFor(verdict, connection) };
  }
  const { reason } = await confirmation.verdict;
  requireCurrent(connection);
  if (reason) {
    throw errorOfReason(reason);
  }
  return connection;
}

/** Lets a failed call end the session (401) or raise the Offline banner. */
export function reportFailure(connection: Connection, error: ApiError): void {
  if (error.status === 0 && error.code !== 'cancelled') {
    doubtServer();
  }
  owner?.onFailure(connection, error);
}
