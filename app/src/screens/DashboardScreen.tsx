import { Column, Figures, PageFrame, Row } from '@components';
import { LicenceWarning } from '@components/accounts/LicenceUsage';
import { Administration } from '@components/dashboard/Administration';
import { Greeting } from '@components/dashboard/Greeting';
import { PendingBanner } from '@components/dashboard/PendingBanner';
import type { Dashboard } from '@ecm/core/dashboard';
import { useSession } from '@hooks/useSession';
import { useFormat, useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { useDataStoreQuery } from '@store/api/accounts.api';
import { useDashboardQuery } from '@store/api/dashboard.api';
import { useWide } from '@theme';
import { StyleSheet } from 'react-native';
import { NextEvents, RecentEntries } from './parts/dashboard/Agenda';
import { ClockCard } from './parts/schedule/ClockCard';
import { UploadSummary } from './parts/uploads/UploadSummary';

function Widgets({ dashboard }: { dashboard: Dashboard }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const wide = useWide();
  const { counts, clock, administration } = dashboard;

  const figures = [
    { label: t('menu.recordSets'), value: format.number(counts.recordSets) },
    { label: t('dashboard.entries'), value: format.number(counts.items) },
    {
      label: t('dashboard.files'),
      value: format.number(counts.files),
      onPress: () => navigation.navigate('Files'),
    },
  ];
  const Columns = wide ? Row : Column;
  return (
    <>
      <Figures caption={t('dashboard.glance')} figures={figures} />
      {administration && <LicenceWarning store={administration.store} />}
      {administration && (
        <PendingBanner
          requests={administration.pendingVacations}
          onPress={() => navigation.navigate('Vacation')}
        />
      )}
      <Columns gap="gap" style={wide && styles.columns}>
        <Column grow={wide}>
          <ClockCard state={clock} onPress={() => navigation.navigate('Time')} />
          {administration && (
            <Administration {...administration} onOpen={screen => navigation.navigate(screen)} />
          )}
          {wide && !administration && <NextEvents dashboard={dashboard} />}
        </Column>
        <Column grow={wide}>
          {(!wide || administration) && <NextEvents dashboard={dashboard} />}
          <RecentEntries dashboard={dashboard} />
        </Column>
      </Columns>
    </>
  );
}

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
  const t = useT();
  const { me } = useSession();
  const { data: store } = useDataStoreQuery();
  const query = useDashboardQuery();
  const greeting = (
    <Greeting
      name={me?.displayName ?? ''}
      organisation={store?.name}
      onSearch={() => navigation.navigate('Search')}
    />
  );
  return (
    <PageFrame title={t('menu.dashboard')} bar={greeting} query={query}>
      <UploadSummary />
      {query.data && <Widgets dashboard={query.data} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });
