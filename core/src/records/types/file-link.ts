import { idSchema } from '../../common';
import { accept, refuse, type FieldKind } from './field-kind';

/** Holds a file's id. Neither order nor search says anything about the file, which may be closed. */
export const fileLink: FieldKind<string> = {
  check(value) {
    const { data } = idSchema.safeParse(value);
    return data === undefined ? refuse('file_not_linkable') : accept(data);
  },
  sortKey: () => '',
};
