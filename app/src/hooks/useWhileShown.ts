import { useEffect, useRef } from 'react';

/** A change of session replaces the whole stack. A step of navigation is due only if it did not. */
export function useWhileShown(): (step: () => void) => void {
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);
  return step => {
    if (isShown.current) {
      step();
    }
  };
}
