import {
  checkParts,
  kindOf,
  SIGNATURE_BYTES,
  type UploadedFile,
  type UploadSource,
} from '@ecm/core/uploads';
import { readStart } from '@platform/local-file';
import type { PickedFile } from '@platform/pickers';
import { apiError, toApiError } from '@services/api-error';
import { currentScope } from '@services/connection';
import { newUnsent, unsentService, type Unsent } from '@services/unsent.service';
import type { AppThunk } from './root';
import {
  selectUpload,
  selectUploads,
  uploadChanged,
  uploadSet,
  uploadsRemoved,
  type Upload,
} from './slices/uploads.slice';
import { cancelRunning, reporters, runUploads } from './upload-runner';

export interface Batch {
  folderId: string;
  source: UploadSource;
  keepOriginal: boolean;
  files: Array<PickedFile & { name: string }>;
  onStored?: (file: UploadedFile) => void;
}

/** What is empty or too large is refused before it is copied. */
export async function openPicked(file: PickedFile): Promise<string> {
  if (file.size !== undefined) {
    checkParts('document', [{ size: file.size }]);
  }
  return file.open();
}

async function keep(blank: Unsent, file: PickedFile, batch: Batch): Promise<Upload> {
  try {
    const uri = await openPicked(file);
    const kind = kindOf(batch.source, await readStart(uri, SIGNATURE_BYTES), batch.keepOriginal);
    const unsent = {
      ...blank,
      kind,
      parts: [await unsentService.keepPart(blank, uri, kind === 'photo')],
    };
    await unsentService.save(unsent);
    return { ...unsent, state: 'waiting' };
  } catch (thrown) {
    await unsentService.remove(blank).catch(() => undefined);
    const known = toApiError(thrown);
    const error = known.code === 'app_fault' ? apiError('file_unreadable') : known;
    return { ...blank, state: 'failed', error };
  }
}

/** Puts each file in lasting storage, and only then on the list. */
export const queueFiles =
  (batch: Batch): AppThunk<Promise<void>> =>
  async dispatch => {
    const { folderId, onStored } = batch;
    const scope = currentScope();
    for (const file of batch.files) {
      if (!scope || scope !== currentScope()) {
        return;
      }
      const blank = newUnsent({
        scope,
        folderId,
        name: file.name,
        kind: 'document',
        isDraft: false,
      });
      const upload = await keep(blank, file, batch);
      if (scope === currentScope()) {
        if (onStored) {
          reporters.set(upload.id, onStored);
        }
        dispatch(uploadSet(upload));
        dispatch(runUploads());
      }
    }
  };

export const canRetry = ({ state, parts }: Upload): boolean =>
  state === 'failed' && parts.length > 0;

/** The key stays the same whatever changes, so the server can never store both forms. */
export const retryUpload =
  (id: string, change?: Partial<Pick<Unsent, 'folderId' | 'kind'>>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const upload = selectUpload(getState(), id);
    if (upload && canRetry(upload)) {
      const saved = change && unsentService.save({ ...upload, ...change });
      dispatch(uploadChanged({ ...change, id, state: 'waiting', error: undefined }));
      dispatch(runUploads());
      await saved;
    }
  };

export const cancelUpload =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const state = selectUpload(getState(), id)?.state;
    if (state === 'sending') {
      cancelRunning();
    } else if (state === 'waiting') {
      dispatch(uploadChanged({ id, state: 'failed', error: apiError('cancelled') }));
    }
  };

export const discardUpload =
  (upload: Upload): AppThunk<Promise<void>> =>
  async dispatch => {
    await unsentService.remove(upload);
    reporters.delete(upload.id);
    dispatch(uploadsRemoved([upload.id]));
  };

export const clearStored = (): AppThunk => (dispatch, getState) => {
  const stored = selectUploads(getState()).filter(({ state }) => state === 'stored');
  dispatch(uploadsRemoved(stored.map(({ id }) => id)));
};
