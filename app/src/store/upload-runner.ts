import { checkParts, type UploadedFile } from '@ecm/core/uploads';
import { apiError, toApiError } from '@services/api-error';
import { transferService } from '@services/transfer.service';
import { unsentService } from '@services/unsent.service';
import { api } from './api/base.api';
import { listen, type AppThunk } from './root';
import { selectOffline } from './session.selectors';
import { scopeChanged } from './slices/session.slice';
import { selectUploads, unsentLoaded, uploadChanged, type Upload } from './slices/uploads.slice';

/** Who wants to hear of an upload's file. It outlasts the screen that asked, but not the app. */
export const reporters = new Map<string, (file: UploadedFile) => void>();

/** One upload runs at a time: files keep their order, and iOS holds each body in memory. */
let running: AbortController | undefined;

export const cancelRunning = (): void => running?.abort();

const send =
  (upload: Upload, signal: AbortSignal): AppThunk<Promise<UploadedFile>> =>
  async (dispatch, getState) => {
    const { id, kind } = upload;
    if (selectOffline(getState())) {
      throw apiError('offline');
    }
    const prepared = await unsentService.prepare(upload);
    dispatch(uploadChanged({ id, parts: prepared }));
    checkParts(kind, prepared);
    const parts = await Promise.all(
      prepared.map(async part => ({
        ...part,
        uri: await unsentService.uriOfPart(upload, part.id),
      })),
    );
    const onProgress = (share: number): unknown => dispatch(uploadChanged({ id, share }));
    const file = await transferService.upload({ ...upload, parts }, { signal, onProgress });
    // Should this fail, the upload comes back with Retry, which the server answers with the same file.
    await unsentService.remove(upload).catch(() => undefined);
    return file;
  };

/** Sends what is waiting, unless that is already going on. */
export const runUploads = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const upload = selectUploads(getState()).find(({ state }) => state === 'waiting');
  if (running || !upload) {
    return;
  }
  const { id } = upload;
  const controller = (running = new AbortController());
  dispatch(uploadChanged({ id, state: 'sending', share: 0 }));
  const outcome: Partial<Upload> = await dispatch(send(upload, controller.signal)).then(
    file => ({ state: 'stored', file }),
    error => ({ state: 'failed', error: toApiError(error) }),
  );
  if (running !== controller) {
    return;
  }
  running = undefined;
  dispatch(uploadChanged({ ...outcome, id }));
  dispatch(runUploads());
  if (outcome.file) {
    dispatch(api.util.invalidateTags(['File', 'Folder', 'Dashboard']));
    reporters.get(id)?.(outcome.file);
    reporters.delete(id);
  }
};

listen({
  actionCreator: scopeChanged,
  async effect({ payload: scope }, { dispatch, cancelActiveListeners, pause }) {
    cancelActiveListeners();
    cancelRunning();
    running = undefined;
    reporters.clear();
    if (scope) {
      dispatch(unsentLoaded(await pause(unsentService.list(scope).catch(() => []))));
    }
  },
});
