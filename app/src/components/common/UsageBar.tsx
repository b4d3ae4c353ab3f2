import { useT } from '@i18n';
import { u, useColors, type Tone } from '@theme';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ProgressLineProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
  onNavy?: boolean;
}

const HEIGHT = u(5);

export function ProgressLine({ label, share, tone = 'gold', onNavy }: ProgressLineProps) {
  const colors = useColors();
  const percent = Math.min(Math.max(share || 0, 0), 1) * 100;
  const shape = { height: HEIGHT, rx: HEIGHT / 2 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect {...shape} width="100%" fill={onNavy ? colors.barGlass : colors.line} />
        {percent > 0 && (
          <Rect
            {...shape}
            width={`${Math.max(percent, 1.5)}%`}
            fill={tone === 'gold' ? colors.accent : colors.tones[tone].ink}
          />
        )}
      </Svg>
    </View>
  );
}

export interface UsageBarProps {
  label: string;
  value: number;
  max: number;
  text?: string;
  tone?: Tone;
}

export function UsageBar({ label, value, max, text, tone }: UsageBarProps) {
  const t = useT();
  return (
    <Column gap="sm">
      <Row spread>
        <Text variant="label">{label}</Text>
        <Text variant="strong">{text ?? t('common.usage', { count: value, max })}</Text>
      </Row>
      <ProgressLine label={label} share={value / max} tone={tone} />
    </Column>
  );
}
