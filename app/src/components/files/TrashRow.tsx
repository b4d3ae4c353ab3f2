import { IconButton } from '@components/buttons/IconButton';
import { ItemRow } from '@components/common/ItemRow';
import { Text } from '@components/common/Text';
import { INBOX_NAME, type TrashItem } from '@ecm/core/files';
import { useFormat } from '@hooks/useFormat';
import { useT } from '@i18n';
import { countsText } from './countsText';
import { fileLook, folderLook } from './fileLook';

export interface TrashRowProps {
  item: TrashItem;
  disabled: boolean;
  onRestore: () => void;
  onPurge?: () => void;
}

export function TrashRow({ item, disabled, onRestore, onPurge }: TrashRowProps) {
  const t = useT();
  const format = useFormat();
  const { name, mimeType } = item;
  const path = item.path.map((step, depth) =>
    depth === 0 && step === INBOX_NAME ? t('files.inbox') : step,
  );
  const facts = [
    path.join(' / '),
    mimeType === null && countsText(t, item),
    format.bytes(item.sizeBytes),
  ];
  return (
    <ItemRow
      title={name}
      meta={facts.filter(Boolean).join(' · ')}
      {...(mimeType === null ? folderLook(item.id) : fileLook(mimeType))}
      trailing={
        <>
          {item.canRestore && (
            <IconButton
              icon="restore"
              label={t('trash.restore', { name })}
              disabled={disabled}
              onPress={onRestore}
            />
          )}
          {onPurge && (
            <IconButton
              icon="delete-forever-outline"
              color="danger"
              label={t('trash.purgeOne', { name })}
              disabled={disabled}
              onPress={onPurge}
            />
          )}
        </>
      }
    >
      <Text variant="meta">
        {t('trash.deletedBy', {
          day: format.day(item.deletedAt),
          name: item.deletedByName,
          until: format.day(item.purgeAt),
        })}
      </Text>
    </ItemRow>
  );
}
