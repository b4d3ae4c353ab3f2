import { apiError } from './api-error';

/**
 * Runs a request that ends after `ms` with `timeout`, or at `cancel` with `cancelled`. The timer is
 * JavaScript's, since Android and iOS each mean something else by their own limit.
 */
export function withDeadline<T>(
  ms: number,
  cancel: AbortSignal | undefined,
  run: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  if (cancel?.aborted) {
    return Promise.reject(apiError('cancelled'));
  }
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const release = (): void => {
      clearTimeout(timer);
      cancel?.removeEventListener('abort', onCancel);
    };
    const stop = (code: 'timeout' | 'cancelled'): void => {
      release();
      reject(apiError(code));
      controller.abort();
    };
    const onCancel = (): void => stop('cancelled');
    const timer = setTimeout(() => stop('timeout'), ms);
    cancel?.addEventListener('abort', onCancel);
    run(controller.signal).then(resolve, reject).finally(release);
  });
}
