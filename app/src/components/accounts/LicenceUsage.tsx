import { Note, UsageBar } from '@components';
import type { DataStore } from '@ecm/core/accounts';
import { itemUsage } from '@ecm/core/dashboard';
import { errorText, useT } from '@i18n';

export interface LicenceProps {
  store: DataStore;
}

const ITEM_TONES = { ample: 'brand', nearlyFull: 'gold', full: 'danger' } as const;

export function LicenceUsage({ store }: LicenceProps) {
  const t = useT();
  const { itemCount, userCount, licenceLimits } = store;
  return (
    <>
      <UsageBar
        label={t('licence.items')}
        value={itemCount}
        max={licenceLimits.items}
        tone={ITEM_TONES[itemUsage(store)]}
      />
      <UsageBar
        label={t('licence.users')}
        value={userCount}
        max={licenceLimits.users}
        tone={userCount < licenceLimits.users ? 'brand' : 'gold'}
      />
    </>
  );
}

export function LicenceWarning({ store }: LicenceProps) {
  const t = useT();
  const limit = store.licenceLimits.items;
  switch (itemUsage(store)) {
    case 'full':
      return <Note tone="danger" text={errorText({ code: 'item_limit', params: { limit } })} />;
    case 'nearlyFull':
      return <Note text={t('licence.nearlyFull', { count: limit - store.itemCount })} />;
    default:
      return null;
  }
}
