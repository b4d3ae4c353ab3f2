import type { filesProblems } from '@ecm/core/files';
import type { ProblemStrings, Strings } from '@i18n';

export const filesStrings = {} satisfies Strings;

export const filesProblemStrings: ProblemStrings<typeof filesProblems> = {};
