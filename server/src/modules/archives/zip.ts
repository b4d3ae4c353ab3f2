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
 * From 64 KB of directory on, yazl counts a ZIP64 end record in the size and writes none unless it
 * is told to. An entry takes its name and less than 100 bytes there.
 */
function needsZip64End(plan: ArchivePlan): boolean {
  const paths = [INDEX_NAME, ...plan.folders, ...plan.files.map(file => file.path)];
  return paths.reduce((bytes, path) => bytes + Buffer.byteLength(path) + 100, 0) >= 0xffff;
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
  const [first] = plan.files;
  if (first) {
    // Once the first byte is out, a storage that is away can no longer be answered with 503.
    (await storage.get(first.storageKey))?.destroy();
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
  const ending = { forceZip64Format: needsZip64End(plan), comment: '' };
  const size = await new Promise<number>(resolve => zip.end(ending, resolve as () => void));
  return { stream, size };
}
