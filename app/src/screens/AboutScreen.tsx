import { NOTICES } from '@assets/notices';
import { Banner, Column, PageFrame, QueryView, Section, Text, UsageBar } from '@components';
import { LicenceUsage, LicenceWarning } from '@components/accounts/LicenceUsage';
import { FREE_LICENCE, type DataStore } from '@ecm/core/accounts';
import { PRODUCT_VERSION } from '@ecm/core/common';
import { useT } from '@i18n';
import { useDataStoreQuery } from '@store/api/accounts.api';

const isExtended = ({ licenceLimits: { users, items } }: DataStore): boolean =>
  users > FREE_LICENCE.users || items > FREE_LICENCE.items;

export function AboutScreen() {
  const t = useT();
  const query = useDataStoreQuery(undefined, { refetchOnMountOrArgChange: true });
  const store = query.data;
  const tier = store && t(isExtended(store) ? 'licence.extended' : 'licence.free');
  return (
    <PageFrame
      title={t('about.title')}
      banner={
        <Banner
          icon="folder-lock"
          title="ECM"
          meta={t('menu.version', { version: PRODUCT_VERSION })}
          tag={tier}
        />
      }
    >
      <Section caption={t('licence.title')}>
        <QueryView query={query}>
          {store && (
            <>
              <LicenceUsage store={store} />
              <UsageBar
                label={t('licence.stores')}
                value={1}
                max={store.licenceLimits.stores}
                tone="brand"
              />
              <LicenceWarning store={store} />
            </>
          )}
        </QueryView>
        <Text variant="meta">{t('licence.larger')}</Text>
      </Section>
      <Section caption={t('about.privacy')}>
        <Text>{t('about.privacyText')}</Text>
      </Section>
      <Section caption={t('about.notices')}>
        <Text variant="meta" selectable>
          {t('about.noticesText')}
        </Text>
        {NOTICES.map(({ licence, parts }) => (
          <Column key={licence} gap="xs">
            <Text variant="label">{licence}</Text>
            <Text>{parts}</Text>
          </Column>
        ))}
      </Section>
    </PageFrame>
  );
}
