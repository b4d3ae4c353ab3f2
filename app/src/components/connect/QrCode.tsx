import { u, useColors } from '@theme';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

export interface QrCodeProps {
  value: string;
  label: string;
}

const SIZE = u(200);

/** Dark on white in both schemes, since not every camera reads an inverted code. */
export function QrCode({ value, label }: QrCodeProps) {
  const colors = useColors();
  const { size, path } = useMemo(() => {
    const code = encode(value, { border: 4, ecc: 'M' });
    const squares = code.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size: code.size, path: squares.join('') };
  }, [value]);
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill={colors.onBar} />
        <Path d={path} fill={colors.barDeep} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'center' } });
