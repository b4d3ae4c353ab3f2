/**
 * How far a file's words have been read for search. `partial` means that a limit or an unreadable
 * page left some out, and `failed` that reading took too much time or memory, or kept breaking off.
 */
export const TEXT_STATES = [
  'waiting',
  'read',
  'partial',
  'empty',
  'locked',
  'damaged',
  'failed',
  'unsupported',
] as const;
export type TextState = (typeof TEXT_STATES)[number];
