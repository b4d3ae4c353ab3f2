import { withWatchdog } from './watchdog';

function start(watch = {}) {
  const transfer = { outcome: 'running' };
  withWatchdog(
    watch,
    (signal, report) => new Promise(finish => Object.assign(transfer, { signal, report, finish })),
  ).then(
    () => (transfer.outcome = 'done'),
    error => (transfer.outcome = error.code),
  );
  return transfer;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('10 MB at a steady 100 KB/s finishes, with progress', async () => {
  const onProgress = jest.fn();
  const transfer = start({ onProgress });
  for (let second = 1; second <= 100; second++) {
    await jest.advanceTimersByTimeAsync(1000);
    transfer.report(second * 100_000, 10_000_000);
  }
  transfer.finish();
  await jest.advanceTimersByTimeAsync(0);
  expect(transfer.outcome).toBe('done');
  expect(onProgress).toHaveBeenNthCalledWith(50, 0.5);
  expect(jest.getTimerCount()).toBe(0);
});

test('bytes that stop at 10% fail after 20 seconds, even if events go on', async () => {
  const transfer = start({ finalWaitMs: 60_000 });
  transfer.report(1, 10);
  await jest.advanceTimersByTimeAsync(19_999);
  transfer.report(1, 10);
  expect(transfer.outcome).toBe('running');
  await jest.advanceTimersByTimeAsync(1);
  expect([transfer.outcome, transfer.signal.aborted]).toEqual(['transfer_stalled', true]);
});

test('the answer may take longer once all is sent, but not for ever', async () => {
  const transfer = start({ finalWaitMs: 60_000 });
  transfer.report(10, 10);
  await jest.advanceTimersByTimeAsync(59_999);
  expect(transfer.outcome).toBe('running');
  await jest.advanceTimersByTimeAsync(1);
  expect(transfer.outcome).toBe('transfer_stalled');
});
