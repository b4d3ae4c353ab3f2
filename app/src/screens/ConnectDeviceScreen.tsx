import { Button, Card, FailureView, Note, PageFrame, Segments, Text, useToast } from '@components';
import { QrCode } from '@components/connect/QrCode';
import { appLink, connectLink, isLoopback } from '@ecm/core/connect';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { PASSING_ON, passOn } from '@platform/share';
import { useAppSelector } from '@store/hooks';
import { selectProfiles } from '@store/session.selectors';
import { useState } from 'react';

const TARGETS = ['app', 'browser'] as const;

export function ConnectDeviceScreen({ route }: ScreenProps<'ConnectDevice'>) {
  const t = useT();
  const toast = useToast();
  const [target, setTarget] = useState<(typeof TARGETS)[number]>('app');
  const profile = useAppSelector(selectProfiles).find(({ id }) => id === route.params.profileId);
  if (!profile) {
    return (
      <PageFrame title={t('servers.connectDevice')}>
        <FailureView error={{ code: 'not_found' }} />
      </PageFrame>
    );
  }
  const { baseUrl, label } = profile;
  const link =
    target === 'app' ? appLink({ kind: 'connect', baseUrl, label }) : connectLink(baseUrl);
  return (
    <PageFrame title={t('servers.connectDevice')} subtitle={label}>
      {isLoopback(baseUrl) && <Note text={t('servers.loopback')} />}
      <Segments
        label={t('servers.opensIn')}
        options={TARGETS.map(value => ({ value, label: t(`servers.${value}`) }))}
        value={target}
        onChange={setTarget}
      />
      <Card>
        <QrCode value={link} label={t('servers.qrCode')} />
        <Text center>{t('servers.scanHint')}</Text>
        <Text variant="meta" center selectable>
          {link}
        </Text>
        <Button
          variant="gold"
          icon="link-variant"
          label={t(`servers.${PASSING_ON}Link`)}
          onPress={() =>
            toast.attempt(passOn(link), PASSING_ON === 'copy' ? t('servers.linkCopied') : undefined)
          }
        />
      </Card>
    </PageFrame>
  );
}
