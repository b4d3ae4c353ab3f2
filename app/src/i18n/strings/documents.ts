import type { documentsProblems } from '@ecm/core/documents';
import type { ProblemStrings, Strings } from '@i18n';

export const documentsStrings = {} satisfies Strings;

export const documentsProblemStrings: ProblemStrings<typeof documentsProblems> = {};
