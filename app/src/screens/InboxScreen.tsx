import { useState } from 'react';
import { INBOX_ID } from '@ecm/core/files';
import { PageFrame, StateView } from '@components';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { FilingSheet } from '@screens/parts/documents/FilingSheet';
import { useFileListInfiniteQuery } from '@store/api/files.api';

/** One file at a time, the oldest first. A filed one leaves the list, and the next moves up. */
export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const t = useT();
  const [skipped, setSkipped] = useState(0);
  const query = useFileListInfiniteQuery(
    { folderId: INBOX_ID, sort: 'uploadedAt', search: '' },
    { refetchOnMountOrArgChange: true },
  );
  const pages = query.data?.pages;
  const files = pages?.flatMap(page => page.items) ?? [];
  const place = skipped < files.length ? skipped : 0;
  const file = files[place];

  async function skip(): Promise<void> {
    if (place + 1 === files.length && query.hasNextPage) {
      await query.fetchNextPage();
    }
    setSkipped(place + 1);
  }

  return file ? (
    <FilingSheet key={file.id} file={file} count={pages?.[0]?.total ?? 0} onSkip={skip} />
  ) : (
    <PageFrame title={t('files.inbox')} query={query}>
      <StateView
        icon="check-all"
        tone="success"
        title={t('filing.empty')}
        hint={t('filing.emptyHint')}
        action={{ label: t('filing.scan'), onPress: () => navigation.navigate('Scan') }}
      />
    </PageFrame>
  );
}
