import { useToast } from '@components';
import { fileNameSchema, INBOX_ID, nameKey, splitFileName, type FileItem } from '@ecm/core/files';
import { useT } from '@i18n';
import { skipToken } from '@reduxjs/toolkit/query';
import { useAccessChangeQuery } from '@store/api/documents.api';
import { useChangeFileMutation } from '@store/api/files.api';
import { useState } from 'react';
import { z } from 'zod';
import { useAccessLines } from './useAccessLines';
import { useFilingTargets } from './useFilingTargets';
import { useSchemaForm } from './useSchemaForm';

/** The name is typed without its extension. One that is typed anyway is not doubled. */
const filingSchema = (extension: string) =>
  z.object({
    name: fileNameSchema
      .transform(typed => (nameKey(typed).endsWith(nameKey(extension)) ? typed : typed + extension))
      .pipe(fileNameSchema),
  });

/** Names one document from the Inbox and moves it, with who gains and loses access in view. */
export function useFiling(file: FileItem, onFiled: () => void) {
  const t = useT();
  const toast = useToast();
  const accessLines = useAccessLines();
  const [changeFile] = useChangeFileMutation();
  const [folderId, setFolderId] = useState<string>();
  const targets = useFilingTargets();
  const access = useAccessChangeQuery(
    folderId ? { fileIds: [file.id], folderIds: [], targetId: folderId } : skipToken,
  );
  const { stem, extension } = splitFileName(file.name);

  const putBack = () =>
    toast.attempt(changeFile({ id: file.id, name: file.name, folderId: INBOX_ID }).unwrap());

  const form = useSchemaForm(filingSchema(extension), { name: stem }, async ({ name }) => {
    if (!folderId || !access.currentData) {
      return false;
    }
    await changeFile({ id: file.id, name, folderId }).unwrap();
    targets.remember(folderId);
    toast.show(t('files.moved', { count: 1, name, target: targets.labelOf(folderId) }), {
      undo: putBack,
    });
    onFiled();
  });

  return {
    form,
    extension,
    targets,
    folderId,
    setFolderId(id: string): void {
      // The last document's toast would cover the lines about access.
      toast.dismiss();
      setFolderId(id);
    },
    access,
    accessLines: access.currentData ? accessLines(access.currentData) : [],
  };
}

export type Filing = ReturnType<typeof useFiling>;
