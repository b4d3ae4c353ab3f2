import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While active, takes Android's back button, or the Escape key in a browser. */
export function useEscape(active: boolean, onEscape: () => void): void {
  useEffect(() => {
    if (active) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onEscape();
        return true;
      });
      return () => subscription.remove();
    }
  }, [active, onEscape]);
}
