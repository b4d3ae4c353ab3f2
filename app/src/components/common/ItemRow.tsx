import { space, TARGET, themedStyles, type Tone } from '@theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from '@components/buttons/Tap';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Tag, type TagProps } from './Tag';
import { Text } from './Text';

export interface ItemRowProps {
  title: string;
  meta?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  tag?: TagProps;
  /** Sits beside the pressable part, so it may hold buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  selected?: boolean;
  edge?: Tone;
  /** Leaves out the card, for a row inside one. */
  flat?: boolean;
  children?: ReactNode;
}

export function ItemRow(props: ItemRowProps) {
  const {
    title,
    meta,
    icon,
    tone,
    leading,
    tag,
    trailing,
    onPress,
    onLongPress,
    selected,
    children,
  } = props;
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column grow gap="none">
        <Row wrap spread gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {tag && <Tag {...tag} />}
        </Row>
        {meta ? <Text variant="meta">{meta}</Text> : null}
      </Column>
      {onPress && !trailing && <Icon name="chevron-right" color="quiet" />}
    </>
  );
  const main = [styles.main, trailing ? styles.beforeTrailing : undefined];
  const row = (
    <View style={selected && styles.selected}>
      <Row gap="none">
        {onPress ? (
          <Tap current={selected} onPress={onPress} onLongPress={onLongPress} style={main}>
            {content}
          </Tap>
        ) : (
          <View style={main}>{content}</View>
        )}
        {trailing ? (
          <Row gap="none" style={styles.trailing}>
            {trailing}
          </Row>
        ) : null}
      </Row>
      {children ? (
        <Column gap="md" style={styles.below}>
          {children}
        </Column>
      ) : null}
    </View>
  );
  return props.flat ? (
    row
  ) : (
    <Card flush edge={props.edge}>
      {row}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: TARGET,
    paddingVertical: space.gap,
    paddingHorizontal: space.gutter,
    outlineOffset: -2,
  },
  beforeTrailing: { paddingRight: space.xs },
  trailing: { paddingRight: space.sm },
  selected: { backgroundColor: colors.tones.gold.fill },
  below: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
}));
