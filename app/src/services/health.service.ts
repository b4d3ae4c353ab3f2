import { HEALTH_TIMEOUT_MS, testServer, type Verdict } from '@ecm/core/connect';
import { probe } from '@platform/probe';
import { toApiError } from './api-error';
import { withDeadline } from './deadline';

export const healthService = {
  /** Every failure is a verdict. Only cancelling rejects. */
  test: (baseUrl: string, cancel?: AbortSignal): Promise<Verdict> =>
    withDeadline(HEALTH_TIMEOUT_MS, cancel, signal =>
      testServer(
        baseUrl,
        url => probe(url, signal).catch(error => ({ failure: String(error) })),
        () => performance.now(),
      ),
    ).catch(error => {
      if (toApiError(error).code === 'timeout') {
        return { result: 'unreachable', reason: 'timed_out' };
      }
      throw error;
    }),
};
