import { ListFrame, Pager, useDialogs } from '@components';
import { TrashRow } from '@components/files/TrashRow';
import { TRASH_DAYS, type TrashItem } from '@ecm/core/files';
import { useOffline } from '@hooks/useOffline';
import { useRestore } from '@hooks/useRestore';
import { useSession } from '@hooks/useSession';
import { useT } from '@i18n';
import {
  useEmptyTrashMutation,
  usePurgeFromTrashMutation,
  useTrashQuery,
} from '@store/api/files.api';
import { useState } from 'react';

export function TrashScreen() {
  const t = useT();
  const dialogs = useDialogs();
  const offline = useOffline();
  const isAdmin = useSession().me?.role.isAdmin;
  const [page, setPage] = useState(1);
  const query = useTrashQuery(page, { refetchOnMountOrArgChange: true });
  const restore = useRestore();
  const [purge] = usePurgeFromTrashMutation();
  const [emptyTrash] = useEmptyTrashMutation();
  const { items, total = 0 } = query.currentData ?? {};
  if (page > 1 && items?.length === 0) {
    setPage(page - 1);
  }

  const askToPurge = (title: string, action: () => unknown, ...consequences: string[]) =>
    dialogs.confirm({
      danger: true,
      icon: 'delete-forever-outline',
      title,
      consequences: [...consequences, t('trash.final')],
      confirmLabel: t('trash.purge'),
      action,
    });
  const purgeOne = ({ id, name, kind }: TrashItem) =>
    askToPurge(
      t('trash.purgeQuestion', { name }),
      () => purge(id).unwrap(),
      ...(kind === 'folder' ? [t('trash.purgeFolderHint')] : []),
    );
  const purgeAll = () =>
    askToPurge(t('trash.emptyQuestion', { count: total }), () => emptyTrash().unwrap());

  return (
    <ListFrame
      title={t('trash.title')}
      subtitle={t('trash.kept', { days: TRASH_DAYS })}
      actions={
        isAdmin && total > 0
          ? [
              {
                icon: 'delete-sweep-outline',
                label: t('trash.emptyIt'),
                disabled: offline,
                onPress: purgeAll,
              },
            ]
          : undefined
      }
      query={{ ...query, data: query.currentData }}
      items={items}
      keyOf={item => item.id}
      renderItem={item => (
        <TrashRow
          item={item}
          disabled={offline}
          onRestore={() => restore([item.id])}
          onPurge={isAdmin ? () => purgeOne(item) : undefined}
        />
      )}
      footer={<Pager page={page} total={total} onChange={setPage} />}
      empty={{
        icon: 'trash-can-outline',
        title: t('trash.empty'),
        hint: t('trash.emptyHint', { days: TRASH_DAYS }),
      }}
    />
  );
}
