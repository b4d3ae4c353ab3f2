import { z } from 'zod';
import { fileNameSchema, splitFileName, type FileItem } from '@ecm/core/files';
import { useRememberFolderMutation } from '@store/api/documents.api';
import { useChangeFileMutation } from '@store/api/files.api';
import { useAccessQuestion } from './useAccessQuestion';
import { useSchemaForm } from './useSchemaForm';

const filingSchema = z.object({ name: fileNameSchema, folderId: z.string().min(1) });

/** Names and moves a file in one call. The extension is not part of what the user types. */
export function useFilingForm(file: FileItem, onFiled: (folderId: string) => void) {
  const { stem, extension } = splitFileName(file.name);
  const [change] = useChangeFileMutation();
  const [remember] = useRememberFolderMutation();
  const askAboutAccess = useAccessQuestion();

  const form = useSchemaForm(
    filingSchema,
    { name: stem, folderId: '' },
    async ({ name, folderId }) => {
      if (await askAboutAccess({ fileIds: [file.id], folderIds: [], targetId: folderId })) {
        const whole = name.toLowerCase().endsWith(extension.toLowerCase())
          ? name
          : name + extension;
        await change({ id: file.id, name: whole, folderId }).unwrap();
        void remember(folderId);
        onFiled(folderId);
      }
    },
  );
  return { form, extension };
}
