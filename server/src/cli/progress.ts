import { SECOND_MS } from '@ecm/core/common';
import type { Progress } from '../backup/originals';

/** Progress on stderr: one line that renews itself in a terminal, and few lines in a log. */
export function showProgress(): Progress {
  const { isTTY } = process.stderr;
  const pause = isTTY ? SECOND_MS / 10 : 10 * SECOND_MS;
  const finished = new Set<string>();
  let shownAt = Date.now();
  return (stage, done, total) => {
    const isLast = done >= total;
    if (!finished.has(stage) && (isLast || Date.now() - shownAt >= pause)) {
      shownAt = Date.now();
      const line = `${stage}: ${done} of ${total}`;
      process.stderr.write(isTTY ? `\r${line}\x1b[K${isLast ? '\n' : ''}` : `${line}\n`);
      if (isLast) {
        finished.add(stage);
      }
    }
  };
}
