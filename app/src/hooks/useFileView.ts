import { useAppDispatch, useAppSelector } from '@store/hooks';
import {
  fileViewChanged,
  restoreFileView,
  selectFileView,
  type FileView,
} from '@store/slices/file-view.slice';
import { useEffect } from 'react';

export function useFileView() {
  const dispatch = useAppDispatch();
  const view = useAppSelector(selectFileView);
  const { isRestored } = view;
  useEffect(() => {
    if (!isRestored) {
      void dispatch(restoreFileView());
    }
  }, [dispatch, isRestored]);
  return { ...view, change: (change: Partial<FileView>) => void dispatch(fileViewChanged(change)) };
}
