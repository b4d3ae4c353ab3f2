import { space, TARGET, themedStyles, type Tone } from '@theme';
import { Tap } from '@components/buttons/Tap';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface MenuRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  tone?: Tone;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  /** The mark at the row's end. */
  mark?: IconName | null;
}

export function MenuRow({
  icon,
  label,
  hint,
  tone,
  onPress,
  selected,
  disabled,
  mark = 'chevron-right',
}: MenuRowProps) {
  const styles = useStyles();
  return (
    <Tap
      current={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <IconTile icon={icon} tone={selected ? 'gold' : tone} size={27} />
      <Column grow gap="none">
        <Text variant="strong" color={tone === 'danger' ? tone : 'text'}>
          {label}
        </Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </Column>
      {mark && <Icon name={mark} color={selected ? 'gold' : 'quiet'} />}
    </Tap>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: TARGET,
    paddingVertical: space.sm,
    paddingHorizontal: space.gap,
    outlineOffset: -2,
  },
  selected: { backgroundColor: colors.tones.gold.fill },
}));
