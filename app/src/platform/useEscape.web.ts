import { useEffect } from 'react';

export function useEscape(active: boolean, onEscape: () => void): void {
  useEffect(() => {
    if (active) {
      const listener = (event: KeyboardEvent) => event.key === 'Escape' && onEscape();
      document.addEventListener('keydown', listener);
      return () => document.removeEventListener('keydown', listener);
    }
  }, [active, onEscape]);
}
