import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { paginateListObjectsV2, S3, type S3ServiceException } from '@aws-sdk/client-s3';
import { MINUTE_MS, SECOND_MS } from '@ecm/core/common';
import { Problem } from '@ecm/core/problems';
import { OperatorError } from '../operator-error';
import type { S3Address } from './s3-address';
import type { Storage } from './storage';

const FULL = /^(QuotaExceeded|XMinioStorageFull|XMinioAdminBucketQuotaExceeded)$/;

const ANSWER_MS = 8 * SECOND_MS;

/** The default of 50 sockets would let slow downloads hold up everything else. */
const AGENT = { maxSockets: Infinity };

function refuse(cause: S3ServiceException): never {
  const full = FULL.test(cause.name) || cause.$metadata?.httpStatusCode === 507;
  throw Object.assign(new Problem(full ? 'storage_full' : 'unavailable'), { cause });
}

/** Everything is given, so the SDK looks nothing up: no profile, and no metadata service. */
const connect = ({ region, endpoint, credentials }: S3Address): S3 =>
  new S3({
    region,
    endpoint,
    credentials,
    defaultsMode: 'standard',
    ignoreConfiguredEndpointUrls: true,
    forcePathStyle: endpoint !== undefined,
    // Many S3 servers do not know the newer checksum headers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: {
      connectionTimeout: 3 * SECOND_MS,
      socketTimeout: 15 * SECOND_MS,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });

/** Ends a call with no payload that gets no answer, before the app gives up on its request. */
function promptly<T>(call: (options: { abortSignal: AbortSignal }) => Promise<T>): Promise<T> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), ANSWER_MS);
  return call({ abortSignal: deadline.signal }).finally(() => clearTimeout(timer));
}

/** A body goes at the pace of whoever downloads it, so it may rest far longer than a request. */
const patient = (body: IncomingMessage): Readable =>
  body.complete
    ? body
    : body.setTimeout(2 * MINUTE_MS, () => body.destroy(new Problem('unavailable')));

/**
 * Holds a stream in a nameless local file, since one PUT needs the length first. Unlike a
 * multipart upload, that leaves nothing in the bucket or on disk when the process is killed.
 */
async function spooled(
  source: Readable,
  send: (body: Readable, length: number) => Promise<void>,
): Promise<void> {
  // The source may fail while the file is being opened; reading it then reports that.
  source.on('error', () => undefined);
  const path = join(tmpdir(), `ecm-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(file, source);
    const { size } = await file.stat();
    const body = file.createReadStream({ start: 0, highWaterMark: 512 * 1024 });
    await send(body, size).finally(() => body.destroy());
  } finally {
    await file.close();
  }
}

async function requireBucket(client: S3, Bucket: string): Promise<void> {
  // Another process that starts at the same moment may be quicker.
  const create = () =>
    client
      .createBucket({ Bucket })
      .catch(error => client.headBucket({ Bucket }).catch(() => Promise.reject(error)));
  await client
    .headBucket({ Bucket })
    .catch((error: Error) => (error.name === 'NotFound' ? create() : Promise.reject(error)))
    .catch((error: S3ServiceException) => {
      const status = error.$metadata?.httpStatusCode;
      const cause = status ? `it answered ${status}; check key, secret and region` : error.message;
      throw new OperatorError(`The S3 bucket "${Bucket}" cannot be used: ${cause}.`);
    });
}

export async function openS3Storage(address: S3Address): Promise<Storage> {
  const { bucket: Bucket, prefix: root } = address;
  // The notice is about later versions of the SDK, and this one is bundled.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const client = connect(address);
  await requireBucket(client, Bucket);

  async function send(key: string, Body: Readable | Buffer, ContentLength: number): Promise<void> {
    await client.putObject({ Bucket, Key: root + key, Body, ContentLength }).catch(refuse);
  }

  const get: Storage['get'] = (key, range) =>
    promptly(options =>
      client.getObject(
        { Bucket, Key: root + key, Range: range && `bytes=${range.start}-${range.end}` },
        options,
      ),
    ).then(
      ({ Body }) => patient(Body as IncomingMessage),
      error => (error.name === 'NoSuchKey' ? undefined : refuse(error)),
    );

  return {
    put: (key, source) =>
      Buffer.isBuffer(source)
        ? send(key, source, source.length)
        : spooled(source, (body, length) => send(key, body, length)),
    async touch(key) {
      const empty = { Bucket, Key: root + key, Body: Buffer.alloc(0), ContentLength: 0 };
      await promptly(options => client.putObject(empty, options)).catch(refuse);
    },
    get,
    async read(key) {
      const body = await get(key);
      return body && buffer(body).catch(refuse);
    },
    async delete(key) {
      await promptly(options => client.deleteObject({ Bucket, Key: root + key }, options)).catch(
        refuse,
      );
    },
    async *list(prefix) {
      try {
        const pages = paginateListObjectsV2({ client }, { Bucket, Prefix: root + prefix });
        for await (const { Contents = [] } of pages) {
          for (const { Key = '', Size = 0, LastModified = new Date() } of Contents) {
            yield { key: Key.slice(root.length), size: Size, modifiedAt: LastModified };
          }
        }
      } catch (error) {
        refuse(error as S3ServiceException);
      }
    },
  };
}
