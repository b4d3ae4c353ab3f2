import { isEmail, tidyLine } from '../../common';
import { accept, refuse, type FieldKind } from './field-kind';
import { textSortKey } from './text';

export const email: FieldKind<string> = {
  // Mail programs copy an address as "Name <address>" or as a mailto: link.
  parse: typed => accept((/<([^<>]*)>$/.exec(typed)?.[1] ?? typed).replace(/^mailto:/i, '')),
  check(value) {
    const address = typeof value === 'string' ? tidyLine(value) : '';
    return isEmail(address) ? accept(address) : refuse('invalid_email');
  },
  sortKey: textSortKey,
  searchText: stored => stored,
};
