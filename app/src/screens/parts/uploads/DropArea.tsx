import { useToast } from '@components';
import { DashedTarget } from '@components/uploads/DashedTarget';
import { useOffline } from '@hooks/useOffline';
import { useQueueFiles } from '@hooks/useQueueFiles';
import { useT } from '@i18n';
import { useFileDrop, type DropHandler } from '@platform/file-drop';
import { space } from '@theme';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';

export interface DropAreaProps {
  folderId: string;
  disabled?: boolean;
  children?: ReactNode;
}

/** In a browser, files dropped on the children are uploaded to the folder. */
export function DropArea({ folderId, disabled, children }: DropAreaProps) {
  const t = useT();
  const toast = useToast();
  const offline = useOffline();
  const queue = useQueueFiles(folderId);
  const area = useRef<HostInstance>(null);

  const onDrop: DropHandler = (files, hadFolders) => {
    if (offline) {
      return toast.fail({ code: 'offline' });
    }
    if (hadFolders) {
      toast.fail({ detail: t('uploads.droppedFolders') });
    }
    queue({ source: 'documents', files });
  };
  const isOver = useFileDrop(area, disabled ? undefined : onDrop);

  return (
    <View ref={area} style={styles.area}>
      {children}
      {isOver && (
        <DashedTarget icon="tray-arrow-up" title={t('uploads.drop')} style={styles.over} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  over: { ...StyleSheet.absoluteFill, margin: space.gutter, pointerEvents: 'none' },
});
