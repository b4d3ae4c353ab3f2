import { SECOND_MS } from '@ecm/core/common';
import { documentsApi, useDocumentFactsQuery } from '@store/api/documents.api';

/** A file's page count and text state, asked for again until its text has been read. */
export function useDocumentFacts(fileId: string) {
  const known = documentsApi.endpoints.documentFacts.useQueryState(fileId).currentData;
  return useDocumentFactsQuery(fileId, {
    pollingInterval: known?.textState === 'waiting' ? 3 * SECOND_MS : 0,
  });
}
