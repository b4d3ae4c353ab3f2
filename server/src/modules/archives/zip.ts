import type { Readable } from 'node:stream';
import type { Language } from '@ecm/core/common';
import { found } from '@ecm/core/problems';
import { toCsv } from '../../http/csv';
import type { Storage } from '../../storage/storage';
import { INDEX_NAME, type ArchivePlan } from './archive-plan';

function indexOf(plan: ArchivePlan, language: Language): Buffer {
  const rows = plan.files.map(file => [file.path, file.sizeBytes, file.sha256, file.uploadedAt]);
  return Buffer.from(toCsv([['path', 'sizeBytes', 'sha256', 'uploadedAt'], ...rows], language));
}

/**
 * Opens one object at a time. Nothing is compressed, as PDFs and photos already are, and so the
 * size is known before the first byte: a download that breaks off cannot pass for a whole one.
 */
export async function streamZip(
  storage: Storage,
  plan: ArchivePlan,
  language: Language,
): Promise<{ stream: Readable; size: number }> {
  if (plan.files.length > 0) {
    // Once the first byte is out, a storage that is away can no longer be answered with 503.
    (await storage.get(plan.files[0].storageKey))?.destroy();
  }
  const { ZipFile } = (await import('yazl')).default;
  const zip = new ZipFile();
  const stream = zip.outputStream as Readable;
  const fail = (error: Error): void => void stream.destroy(error);
  let source: Readable | undefined;
  zip.on('error', fail);
  stream.on('close', () => source?.destroy());

  async function open(key: string): Promise<Readable> {
    source = found(await storage.get(key)).on('error', fail);
    return stream.destroyed ? source.destroy() : source;
  }

  zip.addBuffer(indexOf(plan, language), INDEX_NAME, { compress: false });
  plan.folders.forEach(path => zip.addEmptyDirectory(path));
  for (const { path, sizeBytes: size, uploadedAt, storageKey } of plan.files) {
    zip.addReadStreamLazy(path, { size, mtime: new Date(uploadedAt), compress: false }, give =>
      open(storageKey).then(opened => give(null, opened), fail),
    );
  }
  const size = await new Promise<number>(resolve => zip.end(undefined, resolve as () => void));
  return { stream, size };
}
