import {
  discardQuestion,
  Button,
  FormText,
  Frame,
  Note,
  Row,
  StaleNote,
  useDialogs,
  useLeaveGuard,
  useRefresh,
} from '@components';
import { SidePanes } from '@components/documents/SidePanes';
import type { FileItem } from '@ecm/core/files';
import { useEntryChanges } from '@hooks/useEntryChanges';
import { useFiling } from '@hooks/useFiling';
import type { InboxStack } from '@hooks/useInboxStack';
import { useOffline } from '@hooks/useOffline';
import { errorText, useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import { FileLinks } from '@screens/parts/records/FileLinks';
import { FilePreview } from './FilePreview';
import { FilingTargets } from './FilingTargets';

/** One document of the Inbox: what it shows, what to call it and where it goes. */
export function FilingSheet({ file, stack }: { file: FileItem; stack: InboxStack }) {
  const t = useT();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const offline = useOffline();
  const { remove } = useEntryChanges();
  const leave = () => stack.leave(file.id);
  const filing = useFiling(file, leave);
  const { form, access, accessLines } = filing;
  const refreshControl = useRefresh(stack.query);
  useLeaveGuard(form.dirty, form.busy);

  async function skip(): Promise<void> {
    if (!form.dirty || (await dialogs.confirm(discardQuestion(t)))) {
      stack.skip();
    }
  }

  const footer = (
    <>
      {form.failure && !form.formState.errors.name ? (
        <Note tone="danger" text={form.failure} />
      ) : null}
      {access.error && !offline ? (
        <Note
          tone="danger"
          text={errorText(access.error)}
          action={{ label: t('common.retry'), onPress: access.refetch }}
        />
      ) : null}
      {accessLines.length > 0 && (
        <Note tone="brand" icon="account-key-outline" text={accessLines.join('\n')} />
      )}
      <Row>
        <Button
          variant="outline"
          label={t('inbox.skip')}
          disabled={stack.total < 2 || form.busy}
          onPress={skip}
        />
        <Button
          grow
          variant="gold"
          label={t('inbox.fileAndNext')}
          busy={form.busy}
          disabled={offline || !file.canWrite || !access.currentData}
          onPress={form.submit}
        />
      </Row>
    </>
  );

  return (
    <Frame
      title={t('files.inbox')}
      subtitle={t('inbox.position', { position: stack.position, total: stack.total })}
      actions={[
        {
          icon: 'arrow-expand',
          label: t('common.open'),
          onPress: () => navigation.navigate('FileDetail', { fileId: file.id }),
        },
        {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          disabled: offline || !file.canWrite,
          onPress: () => remove([file], leave),
        },
      ]}
    >
      <SidePanes
        preview={<FilePreview file={file} />}
        footer={footer}
        refreshControl={refreshControl}
      >
        <StaleNote query={stack.query} />
        {file.canWrite ? (
          <>
            <FormText
              form={form}
              name="name"
              label={t('common.name')}
              suffix={filing.extension}
              selectTextOnFocus
            />
            <FilingTargets {...filing} />
          </>
        ) : (
          <Note tone="neutral" title={file.name} text={t('inbox.readOnly')} />
        )}
        <FileLinks fileId={file.id} />
      </SidePanes>
    </Frame>
  );
}
