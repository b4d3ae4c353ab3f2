import type { FieldFaults } from '@ecm/core/problems';
import { errorText } from '@i18n';
import { useState } from 'react';

/** Runs a dialog's one action. It stays busy after success, since the dialog is closing then. */
export function useAttempt() {
  const [state, setState] = useState<{ busy?: boolean; failure?: string }>({});

  function attempt(action: () => Promise<void>): void {
    if (!state.busy) {
      setState({ busy: true });
      action().catch((error?: { fields?: FieldFaults }) =>
        setState({ failure: errorText(Object.values(error?.fields ?? {})[0] ?? error) }),
      );
    }
  }
  return { ...state, attempt };
}
