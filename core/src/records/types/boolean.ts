import { accept, refuse, type FieldKind } from './field-kind';

export const boolean: FieldKind<boolean> = {
  check: value => (typeof value === 'boolean' ? accept(value) : refuse('not_yes_or_no')),
  sortKey: stored => (stored ? '1' : '0'),
};
