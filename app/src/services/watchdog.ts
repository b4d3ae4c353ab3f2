import { SECOND_MS } from '@ecm/core/common';
import { STALL_MS } from '@ecm/core/uploads';
import { apiError, type ApiError } from './api-error';

export interface Watch {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
  /** The wait that is allowed once nearly all has been sent. */
  finalWaitMs?: number;
}

/** Events are throttled, so the one for the last bytes may never come. */
const NEARLY_ALL = 0.9;

/** Runs a transfer for as long as it makes progress, however long that takes. */
export function withWatchdog<T>(
  { signal: cancel, onProgress, finalWaitMs = STALL_MS }: Watch,
  run: (signal: AbortSignal, report: (done: number, total: number) => void) => Promise<T>,
): Promise<T> {
  if (cancel?.aborted) {
    return Promise.reject(apiError('cancelled'));
  }
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let last = 0;
    let ended = false;

    function end(): void {
      ended = true;
      clearTimeout(timer);
      cancel?.removeEventListener('abort', onCancel);
    }
    function stop(error: ApiError): void {
      end();
      reject(error);
      controller.abort();
    }
    function onCancel(): void {
      stop(apiError('cancelled'));
    }
    function wait(ms: number): void {
      clearTimeout(timer);
      const seconds = Math.round(ms / SECOND_MS);
      timer = setTimeout(() => stop(apiError('transfer_stalled', { seconds })), ms);
    }
    function report(done: number, total: number): void {
      // The count starts again when Android repeats a request by itself.
      if (!ended && done !== last) {
        last = done;
        const share = total > 0 ? Math.min(done / total, 1) : 0;
        wait(share >= NEARLY_ALL ? finalWaitMs : STALL_MS);
        onProgress?.(share);
      }
    }

    wait(STALL_MS);
    cancel?.addEventListener('abort', onCancel);
    run(controller.signal, report).then(resolve, reject).finally(end);
  });
}
