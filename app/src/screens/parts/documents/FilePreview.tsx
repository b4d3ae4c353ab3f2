import { FailureView, LoadingView, QueryView, StateView, type LabelledAction } from '@components';
import { PageScroller } from '@components/documents/PageScroller';
import { TextPages } from '@components/documents/TextPages';
import { fileLook } from '@components/files/fileLook';
import { documentFormat, type TextState } from '@ecm/core/documents';
import type { FileItem } from '@ecm/core/files';
import { useOffline } from '@hooks/useOffline';
import { usePagePicture, usePageRatio } from '@hooks/usePagePicture';
import { errorText, useT } from '@i18n';
import { useDocumentFactsQuery, useExcerptQuery } from '@store/api/documents.api';
import { themedStyles } from '@theme';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';

export interface FilePreviewProps {
  file: FileItem;
  /** Offered in place of a preview that cannot be shown. */
  fallback?: LabelledAction;
}

const FAULTS: Partial<Record<TextState, string>> = {
  locked: 'document_locked',
  damaged: 'document_damaged',
  failed: 'document_too_complex',
};

function Page({ fileId, number, isNear }: { fileId: string; number: number; isNear: boolean }) {
  const t = useT();
  const styles = useStyles();
  const offline = useOffline();
  const { currentData: uri, error, isFetching, refetch } = usePagePicture(fileId, number, !isNear);
  const retryIfFailed = useEffectEvent(() => error && refetch());
  useEffect(() => {
    if (!offline) {
      retryIfFailed();
    }
  }, [offline]);

  if (uri) {
    return (
      <Image
        accessible
        role="img"
        aria-label={t('viewer.page', { page: number })}
        source={{ uri }}
        resizeMode="contain"
        style={styles.fill}
      />
    );
  }
  return (
    <View style={[styles.fill, styles.blank]}>
      {error && !isFetching ? (
        <FailureView error={error} onRetry={refetch} />
      ) : (
        isNear && <LoadingView />
      )}
    </View>
  );
}

function Pages({ fileId, count }: { fileId: string; count: number }) {
  return (
    <PageScroller
      count={count}
      ratio={usePageRatio(fileId)}
      renderPage={(number, isNear) => <Page fileId={fileId} number={number} isNear={isNear} />}
    />
  );
}

function Notice({ children }: { children: ReactNode }) {
  return <ScrollView contentContainerStyle={useStyles().notice}>{children}</ScrollView>;
}

function Unshown({ file, fallback, code }: FilePreviewProps & { code?: string }) {
  const t = useT();
  return (
    <Notice>
      <StateView
        {...(code
          ? { icon: code === FAULTS.locked ? 'lock-outline' : 'file-alert-outline', tone: 'gold' }
          : fileLook(file.mimeType))}
        title={errorText({ code: code ?? 'no_preview' })}
        hint={fallback && t('viewer.openElsewhere')}
        action={fallback}
      />
    </Notice>
  );
}

function PagedPreview(props: FilePreviewProps) {
  const { id } = props.file;
  const query = useDocumentFactsQuery(id);
  const facts = query.data;
  if (!facts) {
    return (
      <Notice>
        <QueryView query={query} />
      </Notice>
    );
  }
  return facts.pageCount ? (
    <Pages fileId={id} count={facts.pageCount} />
  ) : (
    <Unshown {...props} code={FAULTS[facts.textState]} />
  );
}

function TextPreview({ file }: FilePreviewProps) {
  const query = useExcerptQuery(file.id);
  return <QueryView query={query}>{query.data && <TextPages {...query.data} />}</QueryView>;
}

const PREVIEWS = { image: PagedPreview, pdf: PagedPreview, text: TextPreview, other: Unshown };

/** Shows pictures that the server has drawn, or plain text, so nothing in a file ever runs. */
export function FilePreview(props: FilePreviewProps) {
  const Preview = PREVIEWS[documentFormat(props.file.mimeType)];
  return (
    <View style={useStyles().well}>
      <Preview key={props.file.id} {...props} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  well: { flex: 1, overflow: 'hidden', backgroundColor: colors.line },
  fill: { flex: 1 },
  blank: { overflow: 'hidden', backgroundColor: colors.card },
  notice: { flexGrow: 1, backgroundColor: colors.page },
}));
