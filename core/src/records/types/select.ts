import { fold, tidyLine } from '../../common';
import { accept, refuse, type FieldKind } from './field-kind';

/** The option that `typed` names, whatever its case, accents and spacing. */
export function findOption(options: string[], typed: string): string | undefined {
  if (options.includes(typed)) {
    return typed;
  }
  const wanted = fold(tidyLine(typed));
  return options.find(option => fold(option) === wanted);
}

/** An entry holds the option's text, so changing the list never changes what an entry means. */
export const select: FieldKind<string> = {
  check(value, { options }) {
    const option = typeof value === 'string' ? findOption(options, value) : undefined;
    return option === undefined ? refuse('not_an_option') : accept(option);
  },
  sortKey: stored => fold(tidyLine(stored)),
  searchText: stored => stored,
};
