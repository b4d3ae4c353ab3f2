import { API_VERSION, HEALTH_PATH, healthSchema, SECOND_MS, type Health } from '../common';
import type { reasonProblems } from './problems';

export const HEALTH_TIMEOUT_MS = 10 * SECOND_MS;
export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export type Reason = keyof typeof reasonProblems;
export type TestResult = 'reachable' | 'unreachable' | 'incompatible';

export type Verdict =
  | { result: 'reachable'; reason: null; baseUrl: string; health: Health; roundTripMs: number }
  | {
      result: 'unreachable' | 'incompatible';
      reason: Reason;
      health?: Health;
      /** The base address that a redirect leads to, if a compatible server answers there. */
      movedTo?: string;
    };

export type Reachable = Extract<Verdict, { result: 'reachable' }>;

/** What came back. Status 0 is a reply that the browser hides. */
export interface Reply {
  status: number;
  location?: string | null;
  body: string;
}

/** A reply, or the platform's words for why there was none. */
export type Outcome = Reply | { failure: string };

/** Node's codes and the texts of Android and iOS. The first match wins. */
const CAUSES: [RegExp, Reason][] = [
  [/ENOTFOUND|EAI_AGAIN|unable to resolve host|hostname could not be found/i, 'name_not_found'],
  [/ETIMEDOUT|(^|\s)timeout(\s|$)|timed out|after \d+ms$/i, 'timed_out'],
  [/EHOSTUNREACH|ENETUNREACH/, 'no_answer'],
  [/ECONNREFUSED|failed to connect to|could not connect to the server/i, 'refused'],
  [/ALTNAME|CERT_HAS_EXPIRED|CERT_NOT_YET_VALID|hostname \S+ not verified/i, 'certificate_wrong'],
  [
    /SELF_SIGNED|UNABLE_TO_(VERIFY|GET_ISSUER)|CERT_SIGNATURE|trust anchor/i,
    'certificate_untrusted',
  ],
  [/certificate for this server is invalid/i, 'certificate_untrusted'],
  [/WRONG_VERSION_NUMBER|wrong version number|packet length too long/i, 'not_https'],
  [/unable to parse TLS packet header/i, 'not_https'],
];

/** Words that name no cause, as a browser's never do, give `no_answer` and not a guess. */
export const causeOf = (failure: string): Reason =>
  CAUSES.find(([pattern]) => pattern.test(failure))?.[1] ?? 'no_answer';

export const isRedirect = (status: number): boolean => [301, 302, 303, 307, 308].includes(status);
export const isProxyFailure = (status: number): boolean => status >= 502 && status <= 504;
export const healthUrl = (baseUrl: string): string => baseUrl + HEALTH_PATH;

function readHealth({ status, body }: Reply): Health | undefined {
  try {
    return status === 200 ? healthSchema.parse(JSON.parse(body)) : undefined;
  } catch {
    return undefined;
  }
}

const incompatible = (reason: Reason, health?: Health): Verdict => ({
  result: 'incompatible',
  reason,
  health,
});

export function judge(baseUrl: string, outcome: Outcome, roundTripMs: number): Verdict {
  if ('failure' in outcome) {
    return { result: 'unreachable', reason: causeOf(outcome.failure) };
  }
  if (isProxyFailure(outcome.status)) {
    return { result: 'unreachable', reason: 'proxy_down' };
  }
  if (outcome.status === 0) {
    return incompatible('hidden_reply');
  }
  if (isRedirect(outcome.status)) {
    return incompatible('redirect');
  }
  const health = readHealth(outcome);
  if (!health) {
    return incompatible(outcome.body.trimStart().startsWith('<') ? 'web_page' : 'wrong_shape');
  }
  if (health.api.min > API_VERSION) {
    return incompatible('app_too_old', health);
  }
  if (health.api.max < API_VERSION) {
    return incompatible('server_too_old', health);
  }
  return { result: 'reachable', reason: null, baseUrl, health, roundTripMs };
}

/** A saved profile accepts only the server that it was saved for, at the saved address. */
export function forServer(verdict: Verdict, saved: { baseUrl: string; serverId: string }): Verdict {
  if (verdict.result !== 'reachable') {
    return verdict;
  }
  if (verdict.baseUrl !== saved.baseUrl) {
    return { result: 'incompatible', reason: 'redirect', movedTo: verdict.baseUrl };
  }
  return verdict.health.serverId === saved.serverId
    ? verdict
    : incompatible('other_server', verdict.health);
}
