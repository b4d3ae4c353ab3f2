import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { documentFormat } from '@ecm/core/documents';
import type { FileItem } from '@ecm/core/files';
import {
  Card,
  FailureView,
  IconButton,
  LoadingView,
  Note,
  QueryView,
  Row,
  StateView,
  Text,
} from '@components';
import { ZoomedPicture } from '@components/documents/ZoomedPicture';
import { useDocumentFacts } from '@hooks/useDocumentFacts';
import { useShareFile } from '@hooks/useShareFile';
import { useT } from '@i18n';
import { useDocumentExcerptQuery, useDocumentPageQuery } from '@store/api/documents.api';

const MAX_ZOOM = 4;

export interface PreviewProps {
  file: FileItem;
  /** The part of the window's height that it takes. */
  share: number;
}

interface ViewerProps {
  file: FileItem;
  height: number;
}

function Pages({ file, height, count }: ViewerProps & { count: number }) {
  const t = useT();
  const [page, setPage] = useState(1);
  const [zoom, setZoom] = useState(1);
  const { currentData: uri, error, refetch } = useDocumentPageQuery({ id: file.id, page });
  const place = t('viewer.pageOf', { page, total: count });
  return (
    <>
      {uri ? (
        <ZoomedPicture uri={uri} label={`${file.name}, ${place}`} height={height} zoom={zoom} />
      ) : (
        <View style={{ minHeight: height }}>
          {error ? <FailureView error={error} onRetry={refetch} /> : <LoadingView />}
        </View>
      )}
      <Row spread wrap gap="xs">
        <Row gap="xs">
          <IconButton
            icon="chevron-left"
            label={t('viewer.previous')}
            disabled={page === 1}
            onPress={() => setPage(page - 1)}
          />
          <Text variant="strong">{`${page} / ${count}`}</Text>
          <IconButton
            icon="chevron-right"
            label={t('viewer.next')}
            disabled={page === count}
            onPress={() => setPage(page + 1)}
          />
        </Row>
        <Row gap="xs">
          <IconButton
            icon="magnify-minus-outline"
            label={t('viewer.zoomOut')}
            disabled={zoom === 1}
            onPress={() => setZoom(zoom - 1)}
          />
          <IconButton
            icon="magnify-plus-outline"
            label={t('viewer.zoomIn')}
            disabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(zoom + 1)}
          />
        </Row>
      </Row>
    </>
  );
}

function PlainText({ file, height }: ViewerProps) {
  const t = useT();
  const query = useDocumentExcerptQuery(file.id);
  return (
    <QueryView query={query}>
      <ScrollView nestedScrollEnabled tabIndex={0} style={{ maxHeight: height }}>
        <Text selectable>{query.data?.text}</Text>
      </ScrollView>
      {query.data?.truncated && <Note text={t('viewer.truncated')} />}
    </QueryView>
  );
}

function Content({ file, height }: ViewerProps) {
  const t = useT();
  const { share } = useShareFile();
  const query = useDocumentFacts(file.id);
  const { pageCount, textState } = query.data ?? {};
  if (documentFormat(file.mimeType) === 'text') {
    return <PlainText file={file} height={height} />;
  }
  const isFaulty = textState === 'locked' || textState === 'damaged';
  return (
    <QueryView query={query}>
      {pageCount ? (
        <Pages file={file} height={height} count={pageCount} />
      ) : (
        <StateView
          icon={textState === 'locked' ? 'lock-outline' : 'eye-off-outline'}
          title={t(isFaulty ? `viewer.${textState}` : 'viewer.noPreview')}
          hint={t('viewer.shareHint')}
          action={{ label: t('common.share'), onPress: () => share(file) }}
        />
      )}
    </QueryView>
  );
}

/** Pages, a picture or text. Markup shows as its source, so nothing in it runs. */
export function Preview({ file, share }: PreviewProps) {
  const height = Math.round(useWindowDimensions().height * share);
  return (
    <Card>
      <Content key={file.id} file={file} height={height} />
    </Card>
  );
}
