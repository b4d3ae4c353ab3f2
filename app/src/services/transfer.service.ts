import { API_PATH } from '@ecm/core/common';
import {
  answerPatienceMs,
  totalSize,
  uploadedFileSchema,
  type UploadedFile,
  type UploadKind,
} from '@ecm/core/uploads';
import { clearDownloads, fetchFile, sendForm, type Reply, type Transfer } from '@platform/transfer';
import { apiError, errorOfReply, isApiError, toApiError, type ApiError } from './api-error';
import { authorise, reportFailure, requireCurrent } from './connection';
import { registerUserData } from './user-data';
import { withWatchdog, type Watch } from './watchdog';

export interface Upload {
  /** Whose upload it is. It is sent with nobody else's token. */
  scope: string;
  /** The idempotency key: the same for every try. */
  id: string;
  folderId: string;
  name: string;
  kind: UploadKind;
  parts: Array<{ uri: string; size: number }>;
}

registerUserData({ wipe: clearDownloads });

function bodyOf({ text }: Reply): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

function refusalOf(reply: Reply): ApiError {
  const error = errorOfReply(reply.status, bodyOf(reply));
  // Our server explains its own 413, so any other comes from in front of it.
  return reply.status === 413 && error.status === 0 ? apiError('proxy_limit') : error;
}

/** `accept` reads a good answer, and returns nothing for any other. */
async function transfer<R extends Reply, T>(
  path: string,
  watch: Watch,
  send: (request: Transfer, scope: string) => Promise<R>,
  accept: (reply: R) => T | undefined,
): Promise<T> {
  const connection = await authorise();
  const url = connection.baseUrl + API_PATH + path;
  const headers = { Authorization: `Bearer ${connection.token}` };
  try {
    const reply = await withWatchdog(watch, async (signal, onProgress) =>
      send({ url, headers, signal, onProgress }, connection.scope),
    ).catch(error => Promise.reject(isApiError(error) ? error : apiError('offline')));
    requireCurrent(connection);
    return accept(reply) ?? (await Promise.reject(refusalOf(reply)));
  } catch (error) {
    reportFailure(connection, toApiError(error));
    throw error;
  }
}

export const transferService = {
  upload: (
    { scope, id, folderId, name, kind, parts }: Upload,
    watch: Watch,
  ): Promise<UploadedFile> =>
    transfer(
      `/folders/${encodeURIComponent(folderId)}/files`,
      { ...watch, finalWaitMs: answerPatienceMs(kind, parts) },
      request => {
        requireCurrent({ scope });
        return sendForm(
          { ...request, headers: { ...request.headers, 'Idempotency-Key': id } },
          { name, kind, size: String(totalSize(parts)) },
          parts.map(part => part.uri),
        );
      },
      // A login page with status 200 must not pass for a stored file.
      reply => uploadedFileSchema.safeParse(bodyOf(reply)).data,
    ),

  /** Resolves to a local file's URI. `path` is below the API's. */
  download: (path: string, { name, ...watch }: Watch & { name: string }): Promise<string> =>
    transfer(
      path,
      watch,
      (request, scope) => fetchFile(request, scope, name),
      reply => reply.uri,
    ),
};
