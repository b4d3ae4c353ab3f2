import {
  Column,
  IconButton,
  LeadingButton,
  Monogram,
  NavyPanel,
  Text,
  FrameContext,
} from '@components';
import { useT } from '@i18n';
import { space } from '@theme';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface GreetingProps {
  name: string;
  organisation?: string;
  onSearch: () => void;
}

export function Greeting({ name, organisation, onSearch }: GreetingProps) {
  const t = useT();
  const { top } = useSafeAreaInsets();
  const { leading } = useContext(FrameContext);
  return (
    <NavyPanel style={[styles.panel, { paddingTop: top + space.gutter }, !leading && styles.alone]}>
      <LeadingButton />
      <Monogram name={name} />
      <Column grow gap="none" style={styles.words}>
        <Text variant="meta" color="onBarQuiet">
          {t('dashboard.greeting')}
        </Text>
        <Text variant="title" color="onBar" level={1} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="meta" color="onBarQuiet" numberOfLines={2}>
          {organisation}
        </Text>
      </Column>
      <IconButton icon="magnify" color="onBar" label={t('dashboard.search')} onPress={onSearch} />
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingBottom: space.gutter,
    paddingHorizontal: space.xs,
  },
  alone: { paddingLeft: space.lg },
  words: { paddingLeft: space.sm },
});
