import { isCameraFormat, SIGNATURE_BYTES, type UploadKind } from '@ecm/core/uploads';
import { readStart, removeFile } from '@platform/local-file';
import { outbox } from '@platform/outbox';
import { reduceImage } from '@platform/reduce-image';
import { unsentRecords } from '@platform/unsent-records';
import { nanoid } from '@reduxjs/toolkit';
import { apiError } from './api-error';
import { requireCurrent } from './connection';
import { registerUserData } from './user-data';

export interface UnsentPart {
  id: string;
  size: number;
  /** A picture that has yet to be reduced. */
  isRaw: boolean;
  /** Clockwise quarter turns that have yet to be applied. */
  turns: number;
}

/** An upload that exists only on this device. Its id is its idempotency key. */
export interface Unsent {
  id: string;
  scope: string;
  folderId: string;
  name: string;
  kind: UploadKind;
  parts: UnsentPart[];
  /** A scan that is still getting pages. */
  isDraft: boolean;
  order: number;
}

type Owner = Pick<Unsent, 'scope' | 'id'>;

const keyOf = ({ scope, id }: Owner): string => `${scope}/${id}`;
const partKey = (owner: Owner, partId: string): string => `${keyOf(owner)}/${partId}`;

const storing = <T>(work: Promise<T>): Promise<T> =>
  work.catch(() => Promise.reject(apiError('device_storage')));

const keysIn = async (scope: string): Promise<string[]> =>
  (await unsentRecords.getAllKeys()).filter(key => key.startsWith(`${scope}/`));

let lastWrite: Promise<unknown> = Promise.resolve();

/** Records change in the order of the calls, so a late save cannot bring back a removed one. */
function inTurn<T>(write: () => Promise<T>): Promise<T> {
  const result = lastWrite.then(write);
  lastWrite = result.catch(() => undefined);
  return storing(result);
}

let lastOrder = 0;

export const newUnsent = (fields: Omit<Unsent, 'id' | 'order' | 'parts'>): Unsent => ({
  ...fields,
  id: nanoid(),
  order: (lastOrder = Math.max(Date.now(), lastOrder + 1)),
  parts: [],
});

/** Moves a local file into lasting storage. */
async function keepPart(owner: Owner, uri: string, isPicture: boolean): Promise<UnsentPart> {
  // iOS shows no picture from a path without an extension.
  const id = nanoid() + (isPicture ? '.jpg' : '');
  const size = await storing(outbox.keep(partKey(owner, id), uri));
  return { id, size, isRaw: isPicture, turns: 0 };
}

async function uriOfPart(owner: Owner, partId: string): Promise<string> {
  return (await outbox.find(partKey(owner, partId))) ?? Promise.reject(apiError('file_unreadable'));
}

const removePart = (owner: Owner, partId: string): Promise<void> =>
  outbox.remove(partKey(owner, partId));

/** What may be transparent, or cannot be decoded here, stays as it is for the server to convert. */
async function reduce(uri: string, turns: number): Promise<string | undefined> {
  const opaque = isCameraFormat(await readStart(uri, SIGNATURE_BYTES));
  if (turns > 0) {
    return reduceImage(uri, { turns, opaque }).catch(() =>
      Promise.reject(apiError('image_unreadable')),
    );
  }
  return opaque ? reduceImage(uri, { turns, opaque }).catch(() => undefined) : undefined;
}

async function preparePart(owner: Owner, part: UnsentPart): Promise<UnsentPart> {
  const reduced = await reduce(await uriOfPart(owner, part.id), part.turns);
  return { ...(reduced ? await keepPart(owner, reduced, true) : part), isRaw: false };
}

const save = ({
  id,
  scope,
  folderId,
  name,
  kind,
  parts,
  isDraft,
  order,
}: Unsent): Promise<void> => {
  const record: Unsent = { id, scope, folderId, name, kind, parts, isDraft, order };
  return inTurn(() => unsentRecords.setItem(keyOf(record), JSON.stringify(record)));
};

export const unsentService = {
  keepPart,
  uriOfPart,
  removePart,
  save,

  async list(scope: string): Promise<Unsent[]> {
    const records = await unsentRecords.getMany(await keysIn(scope));
    return Object.values(records).flatMap(text => (text ? [JSON.parse(text)] : []));
  },

  /** Keeps a scanned page, reduced at once so that a long scan takes little room. */
  async keepPage(owner: Owner, uri: string): Promise<UnsentPart> {
    const reduced = await reduce(uri, 0);
    const part = await keepPart(owner, reduced ?? uri, true);
    await removeFile(uri);
    return { ...part, isRaw: false };
  },

  /** Reduces and turns the pictures once and for all, so that every try sends the same bytes. */
  async prepare(unsent: Unsent): Promise<UnsentPart[]> {
    const isPending = (part: UnsentPart): boolean => part.isRaw || part.turns > 0;
    if (!unsent.parts.some(isPending)) {
      return unsent.parts;
    }
    const parts: UnsentPart[] = [];
    for (const part of unsent.parts) {
      parts.push(isPending(part) ? await preparePart(unsent, part) : part);
    }
    requireCurrent(unsent);
    await save({ ...unsent, parts });
    const replaced = unsent.parts.filter((part, index) => part.id !== parts[index]?.id);
    await Promise.allSettled(replaced.map(part => removePart(unsent, part.id)));
    return parts;
  },

  async remove(owner: Owner): Promise<void> {
    await inTurn(() => unsentRecords.removeItem(keyOf(owner)));
    await outbox.remove(keyOf(owner));
  },
};

registerUserData({
  countUnsent: async scope => (await keysIn(scope)).length,
  async wipe(scope) {
    await inTurn(async () => unsentRecords.removeMany(await keysIn(scope)));
    await outbox.remove(scope);
  },
});
