import { useT } from '@i18n';
import { radius, themedStyles } from '@theme';
import { View } from 'react-native';
import { Button } from '@components/buttons/Button';
import type { IconName } from '@components/common/Icon';
import { MenuRow } from '@components/common/MenuRow';
import { Dialog } from './Dialog';
import type { Asking } from './types';

export interface Choice<Value> {
  title: string;
  message?: string;
  icon?: IconName;
  selected?: Value;
  options: readonly {
    value: Value;
    label: string;
    hint?: string;
    icon?: IconName;
    disabled?: boolean;
  }[];
}

export function ChoiceDialog<Value>({
  options,
  selected,
  answer,
  ...dialog
}: Choice<Value> & Asking<Value>) {
  const t = useT();
  const styles = useStyles();
  const cancel = () => answer();
  return (
    <Dialog
      {...dialog}
      onClose={cancel}
      footer={<Button grow variant="outline" label={t('common.cancel')} onPress={cancel} />}
    >
      {options.map(({ value, icon, ...option }, index) => (
        <View key={index} style={[styles.option, value === selected && styles.selected]}>
          <MenuRow
            {...option}
            icon={icon ?? (value === selected ? 'radiobox-marked' : 'radiobox-blank')}
            mark={null}
            selected={value === selected}
            onPress={() => answer(value)}
          />
        </View>
      ))}
    </Dialog>
  );
}

const useStyles = themedStyles(colors => ({
  option: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.accent },
}));
