import { Button, Row, useToast, type LabelledAction } from '@components';
import { INBOX_ID } from '@ecm/core/files';
import { useOffline } from '@hooks/useOffline';
import { useDiscardUpload } from '@hooks/useUploads';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import { isWithdrawn } from '@services/api-error';
import { useAppDispatch } from '@store/hooks';
import { reopenScan } from '@store/scan.thunks';
import type { Upload } from '@store/slices/uploads.slice';
import { canRetry, retryUpload } from '@store/uploads.thunks';

export interface UploadActionsProps {
  upload: Upload;
}

const PICTURE_FAULTS = ['image_unreadable', 'image_too_large', 'file_too_large', 'file_unreadable'];

/** The ways on for an upload that has failed. */
export function UploadActions({ upload }: UploadActionsProps) {
  const t = useT();
  const toast = useToast();
  const navigation = useNavigation();
  const offline = useOffline();
  const dispatch = useAppDispatch();
  const discard = useDiscardUpload();
  const { id, kind, error } = upload;

  const resend = (label: string, change?: Parameters<typeof retryUpload>[1]): LabelledAction => ({
    label,
    disabled: offline,
    onPress: () => toast.attempt(dispatch(retryUpload(id, change))),
  });

  /** Offered where Retry alone would meet the same refusal. */
  function wayRound(): LabelledAction | undefined {
    if (error && isWithdrawn(error) && upload.folderId !== INBOX_ID) {
      return resend(t('uploads.toInbox'), { folderId: INBOX_ID });
    }
    if (kind === 'photo' && error?.code.startsWith('image_')) {
      return resend(t('uploads.asItIs'), { kind: 'document' });
    }
    if (kind === 'scan' && error && PICTURE_FAULTS.includes(error.code)) {
      const onPress = () => {
        toast.attempt(dispatch(reopenScan(upload)));
        navigation.navigate('Scan');
      };
      return { label: t('uploads.editPages'), onPress };
    }
  }

  const other = canRetry(upload) && wayRound();
  return (
    <Row wrap>
      <Button
        grow
        variant="dangerOutline"
        label={t('uploads.discard')}
        onPress={() => discard(upload)}
      />
      {canRetry(upload) && <Button grow icon="refresh" {...resend(t('common.retry'))} />}
      {other && <Button grow variant="outline" {...other} />}
    </Row>
  );
}
