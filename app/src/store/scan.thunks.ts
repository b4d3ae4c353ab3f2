import { INBOX_ID } from '@ecm/core/files';
import { checkParts } from '@ecm/core/uploads';
import type { PickedFile } from '@platform/pickers';
import { apiError } from '@services/api-error';
import { currentScope, requireCurrent } from '@services/connection';
import { newUnsent, unsentService, type UnsentPart } from '@services/unsent.service';
import type { AppThunk } from './root';
import { selectDraft, selectUpload, uploadSet, type Upload } from './slices/uploads.slice';
import { runUploads } from './upload-runner';
import { discardUpload, openPicked } from './uploads.thunks';

type Edit = (pages: UnsentPart[]) => UnsentPart[];

/** Shows the change at once, so that the next tap builds on it, and resolves when it is stored. */
const put =
  (upload: Upload): AppThunk<Promise<void>> =>
  dispatch => {
    requireCurrent(upload);
    dispatch(uploadSet(upload));
    return unsentService.save(upload);
  };

const editPages =
  (known: Upload, edit: Edit): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const draft = selectUpload(getState(), known.id) ?? known;
    const parts = edit(draft.parts);
    if (parts.length === 0) {
      return dispatch(discardUpload(draft));
    }
    await dispatch(put({ ...draft, parts }));
    const dropped = draft.parts.filter(old => !parts.some(part => part.id === old.id));
    await Promise.allSettled(dropped.map(part => unsentService.removePart(draft, part.id)));
  };

/** Adds a page to the open scan, or to a new one called `name`. `replacing` is a page's id. */
export const addPage =
  (file: PickedFile, name: string, replacing?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const scope = currentScope();
    if (!scope) {
      throw apiError('unauthorized');
    }
    const draft: Upload = selectDraft(getState()) ?? {
      ...newUnsent({ scope, folderId: INBOX_ID, name, kind: 'scan', isDraft: true }),
      state: 'draft',
    };
    const page = await unsentService.keepPage(draft, await openPicked(file));
    const insert: Edit = pages => {
      const next = replacing
        ? pages.map(old => (old.id === replacing ? page : old))
        : [...pages, page];
      checkParts('scan', next);
      return next;
    };
    await dispatch(editPages(draft, insert));
  };

export const turnPage = (draft: Upload, id: string): AppThunk<Promise<void>> =>
  editPages(draft, pages =>
    pages.map(page => (page.id === id ? { ...page, turns: (page.turns + 1) % 4 } : page)),
  );

export const movePage = (draft: Upload, id: string, step: -1 | 1): AppThunk<Promise<void>> =>
  editPages(draft, pages => {
    const from = pages.findIndex(page => page.id === id);
    const moved = [...pages];
    moved.splice(Math.max(from + step, 0), 0, ...moved.splice(from, 1));
    return moved;
  });

export const dropPage = (draft: Upload, id: string): AppThunk<Promise<void>> =>
  editPages(draft, pages => pages.filter(page => page.id !== id));

/** One record turns from a draft into an upload, so no kill can lose or double the pages. */
export const finishScan = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const draft = selectDraft(getState());
  if (draft) {
    const saved = dispatch(put({ ...draft, isDraft: false, state: 'waiting' }));
    await saved.finally(() => dispatch(runUploads()));
  }
};

/** Opens a scan again that the server or the device has refused for its pages. */
export const reopenScan = (upload: Upload): AppThunk<Promise<void>> =>
  put({ ...upload, isDraft: true, state: 'draft', error: undefined });
