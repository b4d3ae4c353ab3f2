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

let owner: SessionOwner | undefined;
let confirmation: { token: string; verdict: Promise<Verdict> } | undefined;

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
  if (confirmation?.token !== connection.token) {
    confirmation = { token: connection.token, verdict: confirm(connection) };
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
