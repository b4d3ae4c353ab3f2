import { Icon } from '@components';
import { fileLook } from '@components/files/fileLook';
import { hasPages } from '@ecm/core/documents';
import type { FileItem } from '@ecm/core/files';
import { skipToken } from '@reduxjs/toolkit/query';
import { useListThumbnailQuery } from '@store/api/downloads.api';
import { radius, u, useColors } from '@theme';
import { Image, StyleSheet, View } from 'react-native';

export interface FilePictureProps {
  file: Pick<FileItem, 'id' | 'mimeType'>;
  /** Fills the width of a grid's tile. */
  large?: boolean;
}

/** The file's thumbnail. Its type's icon stands in while there is none. */
export function FilePicture({ file, large }: FilePictureProps) {
  const { icon, tone } = fileLook(file.mimeType);
  const backgroundColor = useColors().tones[tone].fill;
  const { currentData: uri } = useListThumbnailQuery(
    hasPages(file.mimeType) ? file.id : skipToken,
    {
      refetchOnReconnect: false,
    },
  );
  return (
    <View
      aria-hidden
      style={[styles.frame, large ? styles.large : styles.small, { backgroundColor }]}
    >
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={large ? 38 : 18} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  small: { width: u(34), height: u(34), borderRadius: radius.tile },
  large: { width: '100%', aspectRatio: 1 },
});
