import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';
import type { PickedFile } from './pickers';

export type DropHandler = (files: PickedFile[], hadFolders: boolean) => void;

/** Tells whether files are being dragged over the view. Only a browser drops any. */
export const useFileDrop = (
  _view: RefObject<HostInstance | null>,
  _onDrop?: DropHandler,
): boolean => false;
