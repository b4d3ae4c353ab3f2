import { documentFormat, type AlignedText, type TextState } from '@ecm/core/documents';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { DocumentRow } from '../db/tables/documents';
import { faultState } from '../modules/previews/fault-state';
import { pagedFormat, pictureOf } from '../modules/previews/pictures';
import { changeJob, type Job } from './jobs.repository';

/** After this many pages the words are saved and other files get their turn. */
const PAGES_PER_TURN = 5;

interface Progress extends Partial<Pick<DocumentRow, 'pageCount'>> {
  texts?: AlignedText[];
  /** What is left to recognise. */
  pages?: number[];
  outcome: TextState;
}

/** Saves words and progress together, so no page is lost or added twice. */
function save(context: Context, job: Job, progress: Progress): Promise<void> {
  const { texts = [], pages = [], outcome, pageCount } = progress;
  const { fileId } = job;
  const added = texts.filter(text => text.folded !== '');
  const append = (column: keyof AlignedText) =>
    sql<string>`${sql.ref(column)} || ${added.map(text => `${text[column]} `).join('')}`;
  const next = {
    stage: 'recognise' as const,
    pages: JSON.stringify(pages),
    outcome,
    tries: 0,
    leaseId: null,
    dueAt: context.now().toISOString(),
  };

  return context.database.write(async trx => {
    const done = pages.length === 0;
    if (!(await changeJob(trx, job, done ? null : next))) {
      return;
    }
    if (added.length > 0) {
      await trx
        .updateTable('fileTexts')
        .set({ folded: append('folded'), shown: append('shown') })
        .where('fileId', '=', fileId)
        .execute();
    }
    const hasWords = await trx
      .selectFrom('fileTexts')
      .select('fileId')
      .where('fileId', '=', fileId)
      .where('folded', '<>', '')
      .executeTakeFirst();
    const state = done ? finalState(outcome, hasWords !== undefined) : 'waiting';
    await trx
      .updateTable('documents')
      .set({ textState: state, pageCount })
      .where('fileId', '=', fileId)
      .execute();
  });
}

function finalState(outcome: TextState, hasWords: boolean): TextState {
  if (outcome === 'read') {
    return hasWords ? 'read' : 'empty';
  }
  return hasWords ? 'partial' : outcome;
}

/** Takes the text that a file holds, draws its thumbnail, and notes the pages to recognise. */
export async function openFile(context: Context, job: Job): Promise<void> {
  const { reading } = context.documents;
  const format = documentFormat(job.mimeType) === 'text' ? 'text' : pagedFormat(job);
  let progress: Progress;
  try {
    const outline = await reading.run('outline', job.storageKey, format);
    const { text, picturePages: pages, pageCount, complete } = outline;
    progress = { texts: [text], pages, pageCount, outcome: complete ? 'read' : 'partial' };
  } catch (error) {
    return save(context, job, { outcome: faultState(error) });
  }
  if (format !== 'text') {
    // A first page that cannot be drawn takes nothing from the words.
    await pictureOf(context, reading, { ...job, id: job.fileId }, 'thumbnail').catch(faultState);
  }
  return save(context, job, progress);
}

export async function recognisePages(context: Context, job: Job): Promise<void> {
  const pages = JSON.parse(job.pages) as number[];
  const { recognition } = context.documents;
  const texts = [];
  let { outcome } = job;
  for (const page of pages.splice(0, PAGES_PER_TURN)) {
    try {
      texts.push(await recognition.run('recognise', job.storageKey, pagedFormat(job), page));
    } catch (error) {
      outcome = faultState(error);
    }
  }
  return save(context, job, { texts, pages, outcome });
}

export const giveUp = (context: Context, job: Job): Promise<void> =>
  save(context, job, { outcome: 'failed' });
