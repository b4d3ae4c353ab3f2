import { readAddress, type Reachable, type Verdict } from '@ecm/core/connect';
import { apiError } from '@services/api-error';
import { healthService } from '@services/health.service';
import { useEffect, useRef, useState } from 'react';
import { useLatestRun } from './useLatestRun';

export interface AddressTest {
  /** The address in the field, if it is a valid one. */
  baseUrl?: string;
  /** The result for that address, and never for one typed earlier. */
  verdict?: Verdict;
  running: boolean;
  run(baseUrl: string): Promise<Verdict | undefined>;
  /** Tests, and rejects with the reason unless the server is reachable. */
  pass(baseUrl: string): Promise<Reachable>;
  cancel(): void;
}

/** The health test of an address that is being typed. */
export function useAddressTest(typed: string): AddressTest {
  const { baseUrl } = readAddress(typed);
  const latest = useLatestRun();
  const [last, setLast] = useState<{ asked: string; verdict?: Verdict }>();
  const cancel = useRef(latest.cancel).current;

  const isOutdated = last !== undefined && last.asked !== baseUrl;
  useEffect(() => {
    if (isOutdated) {
      cancel();
    }
  }, [isOutdated, cancel]);

  const run = (asked: string) =>
    latest.run(async signal => {
      setLast({ asked });
      const verdict = await healthService.test(asked, signal);
      setLast({ asked, verdict });
      return verdict;
    });

  return {
    baseUrl,
    verdict: isOutdated ? undefined : last?.verdict,
    running: latest.running,
    run,
    cancel,
    async pass(asked) {
      const verdict = await run(asked);
      if (verdict?.result !== 'reachable') {
        throw apiError(verdict?.reason ?? 'cancelled');
      }
      return verdict;
    },
  };
}
