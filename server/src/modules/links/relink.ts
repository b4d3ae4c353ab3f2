import { Problem } from '@ecm/core/problems';
import { MAX_ATTACHMENTS } from '@ecm/core/records';
import type { Db } from '../../db/database';
import type { Actor } from '../sessions/actor';
import { openFiles, replaceLinks, type Link } from './links.repository';

const ATTACHED = '';

/** The file of each file link field, whether or not the actor may open it. */
export const fieldFiles = (links: Link[]): Record<string, string> =>
  Object.fromEntries(links.filter(link => link.fieldKey).map(link => [link.fieldKey, link.fileId]));

/** A closed file shows as an empty field, so sending that field back empty leaves it alone. */
export function sparingClosedFields(
  values: Record<string, unknown>,
  links: Link[],
): Record<string, unknown> {
  const closed = links.filter(link => link.fieldKey && !link.isOpen).map(link => link.fieldKey);
  return closed.length === 0
    ? values
    : Object.fromEntries(
        Object.entries(values).filter(([key, value]) => value || !closed.includes(key)),
      );
}

interface Wanted {
  inFields: Record<string, string>;
  /** Absent to keep the attachments. */
  fileIds: string[] | undefined;
}

function wantedLinks(current: Link[], { inFields, fileIds }: Wanted): Array<Omit<Link, 'isOpen'>> {
  const held = Object.values(inFields);
  const kept = current.filter(link => link.fieldKey === ATTACHED && !(fileIds && link.isOpen));
  const attached = new Set([...kept.map(link => link.fileId), ...(fileIds ?? [])]);
  return [
    ...Object.entries(inFields).map(([fieldKey, fileId]) => ({ fieldKey, fileId })),
    ...[...attached]
      .filter(id => !held.includes(id))
      .map(fileId => ({ fieldKey: ATTACHED, fileId })),
  ];
}

/**
 * Sets an entry's links, and tells whether it has any. Those to files that the actor cannot open
 * stay, and a new one needs a file that the actor can open.
 */
export async function relink(
  trx: Db,
  actor: Actor,
  itemNo: number,
  current: Link[],
  wanted: Wanted,
): Promise<boolean> {
  const links = wantedLinks(current, wanted);
  if (links.length + current.length === 0) {
    return false;
  }
  if (links.filter(link => link.fieldKey === ATTACHED).length > MAX_ATTACHMENTS) {
    throw Problem.at('fileIds', 'too_many', { max: MAX_ATTACHMENTS });
  }
  const added = links.filter(
    ({ fieldKey, fileId }) =>
      !current.some(old => old.fieldKey === fieldKey && old.fileId === fileId),
  );
  const open = await openFiles(
    trx,
    actor,
    added.map(link => link.fileId),
  );
  const refused = added.find(link => !open.some(file => file.id === link.fileId));
  if (refused) {
    throw Problem.at(refused.fieldKey || 'fileIds', 'file_not_linkable');
  }
  await replaceLinks(trx, itemNo, links);
  return links.length > 0;
}
