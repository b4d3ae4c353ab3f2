import type { UploadedFile } from '@ecm/core/uploads';
import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '@services/api-error';
import type { Unsent } from '@services/unsent.service';
import { rootReducer } from '@store/root';
import { scopeChanged } from './session.slice';

export type UploadState = 'draft' | 'waiting' | 'sending' | 'failed' | 'stored';

/** One line of the upload list. It has no parts if it was refused before it could be kept. */
export interface Upload extends Unsent {
  state: UploadState;
  /** From 0 to 1, while it is being sent. */
  share?: number;
  /** Absent from a failed upload that an earlier run of the app left. */
  error?: ApiError;
  file?: UploadedFile;
}

const adapter = createEntityAdapter<Upload>({ sortComparer: (a, b) => a.order - b.order });
const { selectAll, selectById } = adapter.getSelectors();

const slice = createSlice({
  name: 'uploads',
  initialState: adapter.getInitialState({ isLoaded: false }),
  reducers: {
    /** Nothing sends by itself, so what an earlier run left waits for Retry. */
    unsentLoaded(state, { payload }: PayloadAction<Unsent[]>) {
      state.isLoaded = true;
      adapter.addMany(
        state,
        payload.map((unsent): Upload => ({
          ...unsent,
          state: unsent.isDraft ? 'draft' : 'failed',
        })),
      );
    },
    uploadSet: adapter.setOne,
    uploadChanged(
      state,
      { payload: { id, ...changes } }: PayloadAction<Partial<Upload> & { id: string }>,
    ) {
      adapter.updateOne(state, { id, changes });
    },
    uploadsRemoved: adapter.removeMany,
  },
  extraReducers: builder =>
    builder.addCase(scopeChanged, () => adapter.getInitialState({ isLoaded: false })),
  selectors: {
    selectUploads: state => selectAll(state),
    selectUpload: (state, id: string): Upload | undefined => selectById(state, id),
    selectDraft: state => selectAll(state).find(upload => upload.state === 'draft'),
    selectUploadsLoaded: state => state.isLoaded,
  },
}).injectInto(rootReducer);

export const { unsentLoaded, uploadSet, uploadChanged, uploadsRemoved } = slice.actions;
export const { selectUploads, selectUpload, selectDraft, selectUploadsLoaded } = slice.getSelectors(
  (state: object) => slice.selectSlice(state),
);
