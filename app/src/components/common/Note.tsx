import { radius, space, useColors, type Tone } from '@theme';
import { StyleSheet, View } from 'react-native';
import { Button, type LabelledAction } from '@components/buttons/Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface NoteProps {
  text?: string;
  title?: string;
  lines?: string[];
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
}

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  brand: 'information-outline',
  gold: 'alert-outline',
  danger: 'alert-circle-outline',
  success: 'check-circle-outline',
};

export function Note({ text, title, lines, tone = 'gold', icon, action }: NoteProps) {
  const backgroundColor = useColors().tones[tone].fill;
  const urgent = tone === 'danger';
  return (
    <View
      role={urgent ? 'alert' : undefined}
      aria-live={urgent ? 'assertive' : undefined}
      style={[styles.note, { backgroundColor }]}
    >
      <Icon name={icon ?? ICONS[tone]} size={15} color={tone} />
      <Column grow gap="xs">
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant="meta" color={tone}>
            {text}
          </Text>
        ) : null}
        {lines?.map(line => (
          <Row key={line} gap="xs" style={styles.line}>
            {lines.length > 1 && (
              <Text aria-hidden variant="meta" color={tone} style={styles.bullet}>
                •
              </Text>
            )}
            <Text variant="meta" color={tone}>
              {line}
            </Text>
          </Row>
        ))}
        {action && (
          <Row>
            <Button variant="outline" {...action} />
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
  note: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.gap,
    borderRadius: radius.control,
  },
});
