import {
  Band,
  Button,
  Column,
  Frame,
  isShowable,
  ProgressLine,
  QueryView,
  Row,
  Segments,
  StaleNote,
  useRefresh,
  type QueryState,
} from '@components';
import { SidePanes } from '@components/documents/SidePanes';
import type { FileItem } from '@ecm/core/files';
import { useFileShare } from '@hooks/useFileShare';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { FileFacts } from '@screens/parts/documents/FileFacts';
import { FilePreview } from '@screens/parts/documents/FilePreview';
import { useFileMenu } from '@screens/parts/documents/useFileMenu';
import { FileLinks } from '@screens/parts/records/FileLinks';
import { useFileQuery } from '@store/api/files.api';
import { useWide } from '@theme';
import { useState } from 'react';

const TABS = ['preview', 'details'] as const;

function OpenFile({ file, query }: { file: FileItem; query: QueryState }) {
  const t = useT();
  const isWide = useWide();
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('preview');
  const refreshControl = useRefresh(query);
  const share = useFileShare(file);
  const menu = useFileMenu(file, navigation.goBack);

  return (
    <Frame title={file.name} actions={[share.action, menu.action]}>
      {!isWide && (
        <Band>
          <Segments
            label={t('viewer.file')}
            options={TABS.map(value => ({ value, label: t(`viewer.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </Band>
      )}
      {share.progress !== undefined && (
        <Band full>
          <Row>
            <Column grow>
              <ProgressLine label={t('viewer.fetching')} share={share.progress} />
            </Column>
            <Button variant="plain" label={t('common.cancel')} onPress={share.cancel} />
          </Row>
        </Band>
      )}
      <SidePanes
        refreshControl={refreshControl}
        preview={
          (isWide || tab === 'preview') && <FilePreview file={file} fallback={share.action} />
        }
      >
        {(isWide || tab === 'details') && (
          <>
            <StaleNote query={query} />
            <FileFacts file={file} />
            <FileLinks fileId={file.id} />
          </>
        )}
      </SidePanes>
      {menu.chooser}
    </Frame>
  );
}

export function FileDetailScreen({ route }: ScreenProps<'FileDetail'>) {
  const t = useT();
  const result = useFileQuery(route.params.fileId, { refetchOnMountOrArgChange: true });
  const query = { ...result, data: result.currentData };
  return query.data && isShowable(query) ? (
    <OpenFile key={query.data.id} file={query.data} query={query} />
  ) : (
    <Frame title={t('viewer.file')}>
      <QueryView query={query} />
    </Frame>
  );
}
