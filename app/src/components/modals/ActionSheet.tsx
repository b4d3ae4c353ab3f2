import { View } from 'react-native';
import type { LabelledAction } from '@components/buttons/Button';
import type { IconName } from '@components/common/Icon';
import { MenuRow } from '@components/common/MenuRow';
import { Sheet } from './Dialog';
import type { Asking } from './types';

export interface SheetAction extends LabelledAction {
  icon: IconName;
  hint?: string;
  danger?: boolean;
}

export interface ActionList {
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, answer, ...sheet }: ActionList & Asking<SheetAction>) {
  return (
    <Sheet {...sheet} onClose={() => answer()}>
      <View>
        {actions.map(action => (
          <MenuRow
            key={action.label}
            {...action}
            tone={action.danger ? 'danger' : 'brand'}
            mark={null}
            onPress={() => answer(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
