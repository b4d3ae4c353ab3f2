import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { found, Problem } from '@ecm/core/problems';
import { checkTotalSize, convertedName, type UploadedFile } from '@ecm/core/uploads';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { UploadReceiptRow } from '../../db/tables/uploads';
import type { Caller } from '../../http/route';
import { addFile, toFileItems, type NewFile } from '../files/add-file';
import { requireUploadTarget } from '../files/file-access';
import { queueFile } from '../previews/queue-file';
import type { Actor } from '../sessions/actor';
import { mediaTypeOf } from './media-type';
import { noticesFor } from './notices';
import { receive, type Received } from './receive';
import { startStaging, type Staging } from './staging';
import { findReceipt, isAbandoned, saveReceipt } from './uploads.repository';

export interface UploadRequest {
  folderId: string;
  idempotencyKey?: string;
  body: IncomingMessage;
}

const sha256Of = (bytes: Buffer | string): string =>
  createHash('sha256').update(bytes).digest('hex');

const fingerprintOf = (folderId: string, { name, kind, parts }: Received): string =>
  sha256Of(JSON.stringify([folderId, name, kind, parts.map(part => part.sha256)]));

/** Answering another upload with the first one's file would lose it without a word. */
function replay(receipt: UploadReceiptRow, fingerprint: string): UploadedFile {
  if (receipt.fingerprint !== fingerprint) {
    throw new Problem('upload_key_reused');
  }
  return JSON.parse(receipt.reply);
}

async function toContent(
  { documents }: Context,
  staging: Staging,
  { name, kind, parts }: Received,
): Promise<Omit<NewFile, 'folderId'>> {
  const { key, size, sha256, head } = found(parts[0]);
  if (kind === 'document') {
    const mimeType = await mediaTypeOf(head, name);
    return { name, mimeType, sizeBytes: size, sha256, storageKey: key };
  }
  const isPdf = parts.length > 1;
  const bytes = await (isPdf
    ? documents.toPdf(parts.map(part => part.key))
    : documents.toPhoto(key));
  checkTotalSize(bytes.length);
  return {
    name: convertedName(name.trim() || kind, parts.length),
    mimeType: isPdf ? 'application/pdf' : 'image/jpeg',
    sizeBytes: bytes.length,
    sha256: sha256Of(bytes),
    storageKey: await staging.put(bytes),
  };
}

async function register(trx: Db, actor: Actor, file: NewFile, now: Date): Promise<UploadedFile> {
  if (await isAbandoned(trx, file.storageKey)) {
    throw new Problem('upload_incomplete');
  }
  const notices = await noticesFor(trx, actor, file);
  const row = await addFile(trx, actor, file, now);
  await queueFile(trx, row);
  return { ...found((await toFileItems(trx, actor, [row]))[0]), notices };
}

/** Makes the bytes durable, then gives them a row, and only then answers. */
export async function uploadFile(caller: Caller, request: UploadRequest): Promise<UploadedFile> {
  const { context, db } = caller;
  const { folderId, idempotencyKey: key, body } = request;
  const { userId } = caller.actor;

  // A repeat is answered even if the folder has gone since, or the client would store a second copy.
  const earlier = await findReceipt(db, userId, key);
  if (earlier) {
    const repeat = await receive(body, bytes => finished(bytes.resume()).then(() => ''));
    return replay(earlier, fingerprintOf(folderId, repeat));
  }
  await requireUploadTarget(db, caller.actor, folderId);

  const staging = startStaging(context);
  try {
    const received = await receive(body, staging.put);
    const file = { ...(await toContent(context, staging, received)), folderId };
    const fingerprint = fingerprintOf(folderId, received);
    const answer = await caller.write(async (trx, actor) => {
      const rival = await findReceipt(trx, userId, key);
      if (rival) {
        return replay(rival, fingerprint);
      }
      const stored = await register(trx, actor, file, context.now());
      if (key !== undefined) {
        const reply = JSON.stringify(stored);
        await saveReceipt(trx, { userId, key, fileId: stored.id, fingerprint, reply });
      }
      staging.keep(file.storageKey);
      return stored;
    });
    await staging.finish();
    return answer;
  } catch (error) {
    await staging.abort();
    throw error;
  }
}
