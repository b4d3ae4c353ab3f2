import { useEffect, useRef, useState } from 'react';

export interface LatestRun {
  running: boolean;
  /** Cancels the run before it. A cancelled run resolves to nothing. */
  run<T>(work: (cancel: AbortSignal) => Promise<T>): Promise<T | undefined>;
  cancel(): void;
}

/** Work of which only the newest run counts, and which ends with its screen. */
export function useLatestRun(): LatestRun {
  const [running, setRunning] = useState(false);
  const newest = useRef<AbortController>(undefined);
  useEffect(() => () => newest.current?.abort(), []);

  return {
    running,
    cancel: () => newest.current?.abort(),
    async run(work) {
      newest.current?.abort();
      const controller = (newest.current = new AbortController());
      setRunning(true);
      try {
        return await work(controller.signal);
      } catch (error) {
        if (controller.signal.aborted) {
          return undefined;
        }
        throw error;
      } finally {
        if (newest.current === controller) {
          setRunning(false);
        }
      }
    },
  };
}
