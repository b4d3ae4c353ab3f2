import type { TextState } from '@ecm/core/documents';
import { Problem, type ProblemCode } from '@ecm/core/problems';

const STATES: Partial<Record<ProblemCode, TextState>> = {
  document_locked: 'locked',
  document_damaged: 'damaged',
  image_unreadable: 'damaged',
  document_too_complex: 'failed',
  image_too_large: 'failed',
};

/** The state for a fault that lies in the file itself. Any other error is thrown on. */
export function faultState(error: unknown): TextState {
  const state = error instanceof Problem && STATES[error.code];
  if (!state) {
    throw error;
  }
  return state;
}
