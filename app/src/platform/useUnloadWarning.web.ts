import { useEffect } from 'react';

/** While active, the browser asks before the tab is closed or reloaded. */
export function useUnloadWarning(active: boolean): void {
  useEffect(() => {
    if (active) {
      const object = (event: Event) => event.preventDefault();
      window.addEventListener('beforeunload', object);
      return () => window.removeEventListener('beforeunload', object);
    }
  }, [active]);
}
