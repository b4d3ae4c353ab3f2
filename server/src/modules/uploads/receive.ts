import type { IncomingMessage } from 'node:http';
import { finished, type Readable, type Transform } from 'node:stream';
import { MAX_UPLOAD_BYTES } from '@ecm/core/common';
import { checked, Problem } from '@ecm/core/problems';
import {
  checkPartCount,
  checkParts,
  checkTotalSize,
  fileTooLarge,
  MAX_UPLOAD_FIELD_BYTES,
  totalSize,
  uploadFieldsSchema,
  type UploadKind,
} from '@ecm/core/uploads';
import { Busboy, type BusboyHeaders, type BusboyInstance } from '@fastify/busboy';
import { createMeter, type Reading } from './meter';

/** Room for the text fields and the parts' headers. */
const MAX_BODY_BYTES = MAX_UPLOAD_BYTES + 1024 * 1024;

export interface Part extends Reading {
  key: string;
}

export interface Received {
  name: string;
  kind: UploadKind;
  parts: Part[];
}

/** Takes a part's bytes to their end, and resolves to the key that they now have. */
export type Sink = (bytes: Readable) => Promise<string>;

const isTextField = (name = ''): boolean => Object.hasOwn(uploadFieldsSchema.shape, name);

function openParser(request: IncomingMessage): BusboyInstance {
  if (!/^multipart\/form-data/i.test(request.headers['content-type'] ?? '')) {
    throw new Problem('unsupported_media');
  }
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw fileTooLarge();
  }
  try {
    return new Busboy({
      headers: request.headers as BusboyHeaders,
      limits: { fieldSize: MAX_UPLOAD_FIELD_BYTES },
      isPartAFile: (name, _type, filename) =>
        name === 'file' || (filename !== undefined && !isTextField(name)),
    });
  } catch {
    throw new Problem('bad_request');
  }
}

/** Browsers and curl spell a quote or line break in a part's file name this way. */
const unescapeFilename = (filename: string): string =>
  filename.replace(/%22|%0D|%0A/g, decodeURIComponent);

/** Streams a multipart upload into `sink`. It settles only after every sink has. */
export async function receive(request: IncomingMessage, sink: Sink): Promise<Received> {
  const parser = openParser(request);
  const texts: Record<string, string> = {};
  const meters: Transform[] = [];
  const storing: Array<Promise<Part>> = [];
  let firstFilename = '';
  let bodyBytes = 0;
  let fileBytes = 0;
  let failed = false;

  await new Promise((resolve, reject) => {
    function fail(error: unknown): void {
      failed = true;
      request.unpipe(parser);
      meters.forEach(meter => meter.destroy(error as Error));
      Promise.allSettled(storing).then(() => reject(error));
    }
    const brokeOff = (): void => fail(new Problem('upload_incomplete'));
    const guarded =
      <A extends unknown[]>(listener: (...values: A) => void) =>
      (...values: A): void => {
        try {
          return failed ? undefined : listener(...values);
        } catch (error) {
          fail(error);
        }
      };

    function takeField(name: string, value: string, _longName: boolean, truncated: boolean): void {
      if (isTextField(name) && value.trim()) {
        if (truncated) {
          throw Problem.at(name, 'too_long', { max: MAX_UPLOAD_FIELD_BYTES });
        }
        texts[name] = name === 'name' ? value : value.trim().toLowerCase();
        checkTotalSize(checked(uploadFieldsSchema, texts).size ?? 0);
      }
    }

    function takeFile(name: string, bytes: Readable, filename = ''): void {
      if (name !== 'file') {
        throw Problem.at(name, 'unknown_key');
      }
      // The kind may still follow.
      checkPartCount((texts.kind ?? 'scan') as UploadKind, storing.length + 1);
      firstFilename ||= filename;
      const { meter, reading } = createMeter();
      meters.push(meter.on('error', () => undefined));
      bytes.pipe(meter);
      bytes.on(
        'data',
        guarded((chunk: Buffer) => checkTotalSize((fileBytes += chunk.length))),
      );
      const part = sink(meter).then(key => ({ key, ...reading() }));
      part.catch(guarded(fail));
      storing.push(part);
    }

    parser.on('field', guarded(takeField));
    parser.on('file', (_name, bytes) => bytes.on('error', guarded(brokeOff)));
    parser.on('file', guarded(takeFile));
    parser.on('error', guarded(brokeOff));
    parser.on('finish', () => failed || resolve(Promise.allSettled(storing)));
    finished(request, error => error && guarded(brokeOff)());
    request.pipe(parser);
    request.on(
      'data',
      guarded((chunk: Buffer) => {
        if ((bodyBytes += chunk.length) > MAX_BODY_BYTES) {
          throw fileTooLarge();
        }
      }),
    );
  });

  const parts = await Promise.all(storing);
  const { name = unescapeFilename(firstFilename), kind, size } = checked(uploadFieldsSchema, texts);
  const received = totalSize(parts);
  if (parts.length > 0 && size !== undefined && size !== received) {
    throw Problem.at('size', 'size_mismatch', { declared: size, received });
  }
  checkParts(kind, parts);
  return { name, kind, parts };
}
