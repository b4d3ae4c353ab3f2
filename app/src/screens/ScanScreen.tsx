import { Button, Frame, PageFrame, Row, type IconButtonProps } from '@components';
import { PageList } from '@components/uploads/PageList';
import { ScanIntro } from '@components/uploads/ScanIntro';
import { useOffline } from '@hooks/useOffline';
import { useScan } from '@hooks/useScan';
import { useDiscardUpload } from '@hooks/useUploads';
import { useT } from '@i18n';
import { ScanPage } from '@screens/parts/uploads/ScanPage';
import { UploadSummary } from '@screens/parts/uploads/UploadSummary';

export function ScanScreen() {
  const t = useT();
  const offline = useOffline();
  const discard = useDiscardUpload();
  const { draft, busy, capture, finish, nextDocument, commandsFor } = useScan();
  const addPage = () => capture('camera');
  const importPages: IconButtonProps = {
    icon: 'image-plus-outline',
    label: t('scan.import'),
    disabled: busy,
    onPress: () => capture('documents'),
  };

  if (!draft) {
    return (
      <PageFrame title={t('scan.title')} actions={[importPages]}>
        <ScanIntro disabled={busy} onStart={addPage} />
        <UploadSummary withoutDraft />
      </PageFrame>
    );
  }

  const pages = draft.parts;
  const blocked = busy || offline;
  return (
    <Frame
      title={t('scan.pages', { count: pages.length })}
      subtitle={draft.name}
      actions={[
        importPages,
        {
          icon: 'delete-outline',
          label: t('scan.discard'),
          disabled: busy,
          onPress: () => discard(draft),
        },
      ]}
      footer={
        <>
          <Button
            variant="gold"
            icon="camera-plus-outline"
            label={t('scan.add')}
            busy={busy}
            onPress={addPage}
          />
          <Row wrap>
            <Button
              grow
              variant="outline"
              label={t('scan.next')}
              disabled={blocked}
              onPress={nextDocument}
            />
            <Button
              grow
              icon="check"
              label={t('scan.finish')}
              disabled={blocked}
              onPress={finish}
            />
          </Row>
        </>
      }
    >
      <PageList
        pages={pages}
        renderPage={(page, number) => (
          <ScanPage
            scan={draft}
            page={page}
            number={number}
            isLast={number === pages.length}
            disabled={busy}
            {...commandsFor(draft, page.id, number)}
          />
        )}
        footer={<UploadSummary withoutDraft />}
      />
    </Frame>
  );
}
