import { randomUUID } from 'node:crypto';
import { ok, type Answer, type Client } from './client';

type Content = string | Uint8Array;

export interface Upload {
  /** Sent as the `name` field. */
  name?: string;
  /** The part's own file name. */
  filename?: string;
  /** Several make the pages of a scan. */
  content?: Content | Content[];
  kind?: string;
  size?: number | string;
  /** The idempotency key. */
  key?: string;
}

/** An upload's headers and bytes, as a client sends them. */
export function uploadRequest({
  content = 'content',
  filename = 'upload',
  key,
  ...fields
}: Upload) {
  const boundary = randomUUID();
  const part = (disposition: string, bytes: Content) => [
    Buffer.from(`--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`),
    Buffer.from(bytes),
    Buffer.from('\r\n'),
  ];
  const body = Buffer.concat([
    ...Object.entries(fields).flatMap(([name, value]) =>
      value === undefined ? [] : part(`name="${name}"`, String(value)),
    ),
    ...[content].flat().flatMap(bytes => part(`name="file"; filename="${filename}"`, bytes)),
    Buffer.from(`--${boundary}--\r\n`),
  ]);
  const headers = {
    'content-type': `multipart/form-data; boundary=${boundary}`,
    ...(key && { 'idempotency-key': key }),
  };
  return { body, headers };
}

export function upload(client: Client, folderId: string, file: Upload = {}): Promise<Answer> {
  const { body, headers } = uploadRequest(file);
  return client.post(`/folders/${folderId}/files`, body, headers);
}

/** Uploads a document that a test only needs to exist, and returns the file. */
export const uploaded = (client: Client, folderId: string, name: string, content: Content = name) =>
  ok(upload(client, folderId, { name, content }));

export async function listKeys(storage, prefix = ''): Promise<string[]> {
  const keys: string[] = [];
  for await (const { key } of storage.list(prefix)) {
    keys.push(key);
  }
  return keys.sort();
}
