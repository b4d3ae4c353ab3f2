import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { inkOf, radius, u, useColors, type Ink, type Tone } from '@theme';
import { StyleSheet, View } from 'react-native';

export type IconName = MaterialDesignIconsIconName;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
}

/** Decorative: whatever holds an icon carries the label. */
export function Icon({ name, size = 17, color = 'text' }: IconProps) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={u(size)} color={inkOf(useColors(), color)} />
  );
}

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 34 }: IconTileProps) {
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View style={[styles.tile, { backgroundColor, width: u(size), height: u(size) }]}>
      <Icon name={icon} size={size * 0.54} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
