import type { uploadsProblems } from '@ecm/core/uploads';
import type { ProblemStrings, Strings } from '@i18n';

export const uploadsStrings = {} satisfies Strings;

export const uploadsProblemStrings: ProblemStrings<typeof uploadsProblems> = {};
