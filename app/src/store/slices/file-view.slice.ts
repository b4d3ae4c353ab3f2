import { INBOX_ID, type FileSort } from '@ecm/core/files';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cacheService } from '@services/cache.service';
import { listen, rootReducer, type AppThunk } from '@store/root';
import { selectScope } from '@store/session.selectors';
import { scopeChanged } from './session.slice';

export type FileOrder = Exclude<FileSort, '-mimeType'>;

/** How a user left the Files screen. */
export interface FileView {
  /** `null` is the top level. */
  lastFolderId: string | null;
  openIds: string[];
  sort: FileOrder;
  isGrid: boolean;
  isTreeShown: boolean;
  /** Where documents from the Inbox were filed, the latest first. */
  recentFolderIds: string[];
}

const CACHE_KEY = 'fileView';

const initialState: FileView & { isRestored: boolean } = {
  lastFolderId: INBOX_ID,
  openIds: [],
  sort: 'name',
  isGrid: false,
  isTreeShown: true,
  recentFolderIds: [],
  isRestored: false,
};

type Change = PayloadAction<Partial<FileView>>;

const slice = createSlice({
  name: 'fileView',
  initialState,
  reducers: {
    restored: (state, { payload }: Change) => ({ ...state, ...payload, isRestored: true }),
    changed: (state, { payload }: Change) => ({ ...state, ...payload }),
  },
  extraReducers: builder => builder.addCase(scopeChanged, () => initialState),
}).injectInto(rootReducer);

export const selectFileView = (state: object): typeof initialState => slice.selectSlice(state);
export const fileViewChanged = slice.actions.changed;

export const restoreFileView = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const scope = selectScope(getState());
  const saved = scope ? await cacheService.read<FileView>(scope, CACHE_KEY) : undefined;
  if (scope === selectScope(getState())) {
    dispatch(slice.actions.restored(saved?.data ?? {}));
  }
};

listen({
  actionCreator: fileViewChanged,
  async effect(_, { getState }) {
    const scope = selectScope(getState());
    if (scope) {
      await cacheService.write(scope, CACHE_KEY, selectFileView(getState()));
    }
  },
});
