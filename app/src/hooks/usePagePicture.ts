import { useDocumentPageQuery } from '@store/api/documents.api';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';

const A4_RATIO = 297 / 210;

/** A file's bytes never change, so a page that has loaded is not fetched again. */
export const usePagePicture = (fileId: string, number: number, skip = false) =>
  useDocumentPageQuery({ fileId, number }, { skip, refetchOnReconnect: false });

/** The first page's height over its width. */
export function usePageRatio(fileId: string): number {
  const { currentData: uri } = usePagePicture(fileId, 1);
  const [ratio, setRatio] = useState(A4_RATIO);
  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setRatio(height / width),
        () => setRatio(A4_RATIO),
      );
    }
  }, [uri]);
  return ratio;
}
