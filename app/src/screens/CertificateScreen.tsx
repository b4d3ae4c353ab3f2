import {
  Button,
  Column,
  Note,
  PageFrame,
  Row,
  Section,
  Segments,
  Tag,
  Text,
  Tray,
  useToast,
} from '@components';
import { caLink, readAddress } from '@ecm/core/connect';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useState } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';

const DEVICES = ['android', 'ios', 'computer'] as const;
type Device = (typeof DEVICES)[number];

const STEPS = ['first', 'second', 'third', 'fourth'] as const;

const FINGERPRINT_COMMAND = 'openssl x509 -in ca.crt -noout -fingerprint -sha256';

export function CertificateScreen({ navigation, route }: ScreenProps<'Certificate'>) {
  const t = useT();
  const toast = useToast();
  const [device, setDevice] = useState(
    Platform.select<Device>({ android: 'android', ios: 'ios', default: 'computer' }),
  );
  const { baseUrl } = readAddress(route.params?.address ?? '');
  return (
    <PageFrame
      title={t('certificate.title')}
      subtitle={baseUrl}
      footer={
        <Button
          variant="outline"
          label={t('certificate.done')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <Text color="quiet">{t('certificate.why')}</Text>
      <Segments
        label={t('certificate.device')}
        options={DEVICES.map(value => ({ value, label: t(`certificate.${value}.name`) }))}
        value={device}
        onChange={setDevice}
      />
      <Section caption={t('certificate.steps')}>
        {STEPS.map((step, index) => (
          <Row key={step} style={styles.step}>
            <Tag tone="brand" label={String(index + 1)} />
            <Column grow>
              <Text>{t(`certificate.${device}.${step}`)}</Text>
              {device === 'computer' && step === 'second' && (
                <Tray>
                  <Text variant="meta" color="text" selectable>
                    {FINGERPRINT_COMMAND}
                  </Text>
                </Tray>
              )}
            </Column>
          </Row>
        ))}
        {baseUrl && (
          <>
            <Button
              variant="gold"
              icon="download"
              label={t('certificate.download')}
              onPress={() => Linking.openURL(caLink(baseUrl)).catch(toast.fail)}
            />
            <Text variant="meta" center selectable>
              {caLink(baseUrl)}
            </Text>
          </>
        )}
      </Section>
      <Note
        icon="fingerprint"
        title={t('certificate.fingerprintTitle')}
        text={t('certificate.fingerprint')}
      />
      <Note tone="brand" text={t('certificate.stillFailing')} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' } });
