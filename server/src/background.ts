import { HOUR_MS } from '@ecm/core/common';
import { areas } from './areas';
import type { Context } from './context';

export async function runChores(context: Context): Promise<void> {
  for (const chore of areas.flatMap(area => area.chores ?? [])) {
    await chore(context).catch(err => context.log.error({ err, chore: chore.name }));
  }
}

/** Starts the chores and every area's lasting work, and returns how to stop them. */
export function startBackground(context: Context): () => Promise<void> {
  let chores = runChores(context);
  const timer = setInterval(() => {
    chores = chores.then(() => runChores(context));
  }, HOUR_MS);
  const stops = areas.map(area => area.start?.(context));

  return async () => {
    clearInterval(timer);
    await Promise.all([chores, ...stops.map(stop => stop?.())]);
  };
}
