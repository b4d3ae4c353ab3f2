import { bareAddress, isEmail, tidyLine } from '../../common';
import { accept, refuse, type FieldKind } from './field-kind';
import { textSortKey } from './text';

export const email: FieldKind<string> = {
  parse: typed => accept(bareAddress(typed)),
  check(value) {
    const address = typeof value === 'string' ? tidyLine(value) : '';
    return isEmail(address) ? accept(address) : refuse('invalid_email');
  },
  sortKey: textSortKey,
  searchText: stored => stored,
};
