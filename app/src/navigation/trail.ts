import type { NavigationState, Router } from '@react-navigation/native';

/**
 * React Navigation adds an entry to the browser's history when a state's `history` grows. A stack
 * has none and is measured by its depth, which the menu does not raise, so this keeps one for it.
 */
const lengthened = (state: NavigationState, steps: number): unknown[] =>
  Array.from({ length: (state.history?.length ?? state.index + 1) + steps }, () => 0);

/** Two steps, since the browser's way back over a single one is taken for closing the top screen. */
export const trailToSection = (state: NavigationState): unknown[] => lengthened(state, 2);

export function keepingTrail<State extends NavigationState, Action extends { type: string }>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options);
      return next?.index === undefined || next.index === state.index || action.type === 'RESET'
        ? next
        : { ...next, history: lengthened(state, next.index - state.index) };
    },
  };
}
