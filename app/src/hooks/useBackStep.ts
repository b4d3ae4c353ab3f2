import { takeBackButton } from '@platform/back-button';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** While there is a `step`, Android's back button takes it and the screen stays. */
export function useBackStep(step: (() => void) | undefined): void {
  const isActive = useIsFocused() && step !== undefined;
  const take = useEffectEvent(() => step?.());
  useEffect(() => (isActive ? takeBackButton(() => take()) : undefined), [isActive]);
}
