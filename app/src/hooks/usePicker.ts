import { useDialogs, useToast, type Dialogs } from '@components';
import { Problem } from '@ecm/core/problems';
import type { UploadSource } from '@ecm/core/uploads';
import { errorText, translate } from '@i18n';
import {
  openDeviceSettings,
  pickFiles,
  type PickedFile,
  type PickOptions,
} from '@platform/pickers';

export interface Picked {
  /** It differs from the one asked for where the document picker stood in. */
  source: UploadSource;
  files: PickedFile[];
}

const askInstead = (dialogs: Dialogs, { code, params }: Problem) =>
  dialogs.choose({
    title: translate('uploads.noAccess'),
    message: errorText({ code, params }),
    icon: 'camera-off-outline',
    options: [
      {
        value: 'documents',
        icon: 'file-document-outline',
        label: translate('uploads.documents'),
        hint: translate('uploads.insteadHint'),
      },
      ...(code === 'camera_refused' || code === 'photos_refused'
        ? [
            {
              value: 'settings',
              icon: 'cog-outline',
              label: translate('uploads.settings'),
            } as const,
          ]
        : []),
    ],
  });

/** Picks files. Where the camera or the photos are closed, it says why and offers the document picker. */
export function usePicker(): (source: UploadSource, options?: PickOptions) => Promise<Picked> {
  const dialogs = useDialogs();
  const toast = useToast();

  return async function pick(source, options): Promise<Picked> {
    try {
      return { source, files: await pickFiles(source, options) };
    } catch (error) {
      if (source === 'documents' || !(error instanceof Problem)) {
        toast.fail(error);
        return { source, files: [] };
      }
      const choice = await askInstead(dialogs, error);
      if (choice === 'settings') {
        await openDeviceSettings().catch(toast.fail);
      }
      return choice === 'documents' ? pick('documents', options) : { source, files: [] };
    }
  };
}
