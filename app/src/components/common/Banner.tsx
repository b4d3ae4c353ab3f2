import { radius, space, u } from '@theme';
import { StyleSheet, View } from 'react-native';
import { Figures, type Figure } from './Figures';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Monogram } from './Monogram';
import { NavyPanel } from './NavyPanel';
import { Tag, type TagProps } from './Tag';
import { Text } from './Text';

export interface BannerProps {
  title: string;
  meta?: string;
  icon?: IconName;
  /** The name whose initials are shown where there is no icon. The title by default. */
  monogram?: string;
  tag?: string | TagProps;
  figures?: Figure[];
}

const OVERLAP = u(22);

export function Banner({ title, meta, icon, monogram = title, tag, figures }: BannerProps) {
  return (
    <View>
      <NavyPanel style={[styles.panel, figures && styles.aboveFigures]}>
        <Monogram name={monogram} icon={icon} size={44} />
        <Column grow gap="xs">
          <Text variant="title" color="onBar" selectable>
            {title}
          </Text>
          {meta ? (
            <Text variant="meta" color="onBarQuiet">
              {meta}
            </Text>
          ) : null}
          {tag ? <Tag {...(typeof tag === 'string' ? { label: tag, onNavy: true } : tag)} /> : null}
        </Column>
      </NavyPanel>
      {figures && (
        <View style={styles.figures}>
          <Figures figures={figures} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    padding: space.lg,
    borderRadius: radius.card,
  },
  aboveFigures: { paddingBottom: space.gutter + OVERLAP },
  figures: { marginTop: -OVERLAP, marginHorizontal: space.gap },
});
