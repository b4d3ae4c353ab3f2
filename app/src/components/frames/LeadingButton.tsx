import { useT } from '@i18n';
import { useContext } from 'react';
import { IconButton } from '@components/buttons/IconButton';
import { FrameContext } from './FrameContext';

const KINDS = {
  menu: { icon: 'menu', label: 'menu.open' },
  back: { icon: 'arrow-left', label: 'common.back' },
  close: { icon: 'close', label: 'common.close' },
} as const;

export function LeadingButton() {
  const t = useT();
  const { leading } = useContext(FrameContext);
  if (!leading) {
    return null;
  }
  const { icon, label } = KINDS[leading.kind];
  return <IconButton icon={icon} label={t(label)} color="onBar" onPress={leading.onPress} />;
}
