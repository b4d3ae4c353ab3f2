import type { Strings } from '@i18n';

export { documentsProblemStrings } from './documents.problems';

export const documentsStrings = {} satisfies Strings;
