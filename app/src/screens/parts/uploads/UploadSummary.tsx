import { IconButton, ItemRow, ProgressLine } from '@components';
import { useUploads } from '@hooks/useUploads';
import { errorText, useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';

export interface UploadSummaryProps {
  /** Leaves out an unfinished scan, for the screen that shows it. */
  withoutDraft?: boolean;
}

/** The upload list in one card: what is running, else what has failed, else what is done. */
export function UploadSummary({ withoutDraft }: UploadSummaryProps) {
  const t = useT();
  const navigation = useNavigation();
  const { active, failed, stored, drafts, clearStored } = useUploads();
  const onPress = () => navigation.navigate('Uploads');
  const [current] = active;
  const [draft] = drafts;

  if (current) {
    const title = t('uploads.active', { count: active.length });
    const meta = failed.length > 0 ? t('uploads.unsent', { count: failed.length }) : current.name;
    return (
      <ItemRow
        icon="tray-arrow-up"
        tone="gold"
        edge="gold"
        title={title}
        meta={meta}
        onPress={onPress}
      >
        <ProgressLine label={title} share={current.share ?? 0} />
      </ItemRow>
    );
  }
  if (failed.length > 0) {
    const error = failed.at(-1)?.error;
    return (
      <ItemRow
        icon="alert-circle-outline"
        tone="danger"
        edge="danger"
        title={t('uploads.unsent', { count: failed.length })}
        meta={error ? errorText(error) : t('uploads.interrupted')}
        onPress={onPress}
      />
    );
  }
  if (draft && !withoutDraft) {
    return (
      <ItemRow
        icon="scanner"
        tone="gold"
        edge="gold"
        title={t('scan.unfinished')}
        meta={t('scan.pages', { count: draft.parts.length })}
        onPress={() => navigation.navigate('Scan')}
      />
    );
  }
  const noticed = stored.filter(({ file }) => file?.notices.length).length;
  return stored.length === 0 ? null : (
    <ItemRow
      icon="check-circle-outline"
      tone="success"
      edge={noticed > 0 ? 'gold' : 'success'}
      title={t('uploads.done', { count: stored.length })}
      meta={noticed > 0 ? t('uploads.noticed', { count: noticed }) : undefined}
      trailing={<IconButton icon="close" label={t('uploads.clear')} onPress={clearStored} />}
      onPress={onPress}
    />
  );
}
