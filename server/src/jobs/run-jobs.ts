import { setTimeout as sleep } from 'node:timers/promises';
import { instantAfter, SECOND_MS } from '@ecm/core/common';
import { MAX_READING_TRIES } from '@ecm/core/documents';
import type { Context } from '../context';
import { RECOGNITION_PROCESSES } from '../documents/engine';
import { toProblem } from '../http/errors';
import { changeJob, LEASE_MS, takeJob, type Job, type Stage } from './jobs.repository';
import { giveUp, openFile, recognisePages } from './read-file';

const POLL_MS = SECOND_MS;
export const RETRY_MS = 30 * SECOND_MS;

const STEPS = { open: openFile, recognise: recognisePages };

/** A full disk, a storage that is away or a server that stops is not the file's fault. */
const isOutage = (error: unknown): boolean => toProblem(error).status > 500;

async function work(context: Context, job: Job, stopping?: AbortSignal): Promise<void> {
  const postpone = (ms: number, change = {}) =>
    context.database.write(trx =>
      changeJob(trx, job, { ...change, dueAt: instantAfter(context.now(), ms) }),
    );
  const renewal = setInterval(
    () => postpone(LEASE_MS).catch(err => context.log.error({ err })),
    LEASE_MS / 3,
  );
  try {
    await (job.tries > MAX_READING_TRIES ? giveUp : STEPS[job.stage])(context, job);
  } catch (err) {
    const stopped = stopping?.aborted;
    if (!stopped) {
      context.log.error({ err, fileId: job.fileId });
    }
    const tries = stopped || isOutage(err) ? job.tries - 1 : job.tries;
    await postpone(stopped ? 0 : RETRY_MS, { leaseId: null, tries });
  } finally {
    clearInterval(renewal);
  }
}

/** Runs one job of a stage, and says whether there was one. */
export async function runNextJob(
  context: Context,
  stage: Stage,
  stopping?: AbortSignal,
): Promise<boolean> {
  const job = await takeJob(context, stage);
  if (job) {
    await work(context, job, stopping);
  }
  return job !== undefined;
}

/** Reads every file that is due, for a caller that runs no background work. */
export async function runDueJobs(context: Context): Promise<void> {
  let ran = true;
  while (ran) {
    ran = (await runNextJob(context, 'open')) || (await runNextJob(context, 'recognise'));
  }
}

/** Each stage has loops of its own, so a new text PDF never waits behind a stack of scans. */
export function startJobs(context: Context): () => Promise<void> {
  const stopper = new AbortController();
  const { signal } = stopper;

  async function loop(stage: Stage): Promise<void> {
    let ran = false;
    let failing = false;
    while (!signal.aborted) {
      try {
        ran = await runNextJob(context, stage, signal);
        failing = false;
      } catch (err) {
        // One line for an outage, and not one a second.
        if (!failing) {
          context.log.error({ err, stage });
        }
        [ran, failing] = [false, true];
      }
      if (!ran) {
        await sleep(POLL_MS, undefined, { signal }).catch(() => undefined);
      }
    }
  }

  const loops = [
    loop('open'),
    ...Array.from({ length: RECOGNITION_PROCESSES }, () => loop('recognise')),
  ];
  return async () => {
    stopper.abort();
    const { reading, recognition } = context.documents;
    await Promise.all([reading.close(), recognition.close(), ...loops]);
  };
}
