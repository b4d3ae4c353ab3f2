import { Column, Monogram, NavyPanel, Row, Tap, Text } from '@components';
import { useT } from '@i18n';
import { radius, space } from '@theme';
import { StyleSheet } from 'react-native';
import { DashedTarget } from './DashedTarget';

export interface ScanIntroProps {
  disabled: boolean;
  onStart: () => void;
}

export function ScanIntro({ disabled, onStart }: ScanIntroProps) {
  const t = useT();
  return (
    <>
      <NavyPanel style={styles.intro}>
        <Row gap="gap">
          <Monogram icon="scanner" />
          <Column grow gap="xs">
            <Text variant="heading" color="onBar">
              {t('scan.intro')}
            </Text>
            <Text variant="meta" color="onBarQuiet">
              {t('scan.introHint')}
            </Text>
          </Column>
        </Row>
      </NavyPanel>
      <Tap disabled={disabled} onPress={onStart}>
        <DashedTarget icon="camera-outline" title={t('scan.first')} hint={t('scan.firstHint')} />
      </Tap>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { padding: space.gutter, borderRadius: radius.card },
});
