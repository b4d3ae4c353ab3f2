import {
  Button,
  Card,
  Dialog,
  Divider,
  MenuRow,
  Note,
  SwitchField,
  type IconName,
} from '@components';
import { MAX_UPLOAD_MB, type UploadedFile, type UploadSource } from '@ecm/core/uploads';
import { useOffline } from '@hooks/useOffline';
import { usePicker } from '@hooks/usePicker';
import { useQueueFiles } from '@hooks/useQueueFiles';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useRef, useState } from 'react';

export interface UploadLauncherProps {
  folderId: string;
  visible: boolean;
  onClose: () => void;
  /** Hears of each stored file. With it there is no Scan, which goes to the Inbox by itself. */
  onStored?: (file: UploadedFile) => void;
}

type Choice = UploadSource | 'scan';

const ICONS: Record<Choice, IconName> = {
  camera: 'camera-outline',
  scan: 'scanner',
  library: 'image-multiple-outline',
  documents: 'file-document-outline',
};

/** Asks where the files come from, and queues them for a folder. */
export function UploadLauncher({ folderId, visible, onClose, onStored }: UploadLauncherProps) {
  const t = useT();
  const navigation = useNavigation();
  const offline = useOffline();
  const pick = usePicker();
  const queue = useQueueFiles(folderId, onStored);
  const [keepOriginal, setKeepOriginal] = useState(false);
  const chosen = useRef<Choice>(undefined);
  const choices = (Object.keys(ICONS) as Choice[]).filter(each => each !== 'scan' || !onStored);

  // iOS opens no picker while a dialog is still on screen.
  async function onClosed(): Promise<void> {
    const choice = chosen.current;
    chosen.current = undefined;
    setKeepOriginal(false);
    if (choice === 'scan') {
      navigation.navigate('Scan');
    } else if (choice) {
      await queue(await pick(choice), keepOriginal);
    }
  }

  return (
    <Dialog
      visible={visible}
      title={t('uploads.launch')}
      icon="tray-arrow-up"
      onClose={onClose}
      onClosed={onClosed}
      footer={<Button grow variant="outline" label={t('common.cancel')} onPress={onClose} />}
    >
      {offline && <Note text={t('common.needsConnection')} />}
      <Card flush>
        {choices.map((choice, index) => (
          <Fragment key={choice}>
            {index > 0 && <Divider />}
            <MenuRow
              icon={ICONS[choice]}
              label={t(`uploads.${choice}`)}
              hint={t(`uploads.${choice}Hint`, { max: MAX_UPLOAD_MB })}
              disabled={offline}
              onPress={() => {
                chosen.current = choice;
                onClose();
              }}
            />
          </Fragment>
        ))}
      </Card>
      <SwitchField
        label={t('uploads.keepOriginal')}
        hint={t('uploads.keepOriginalHint')}
        value={keepOriginal}
        onChange={setKeepOriginal}
      />
    </Dialog>
  );
}
