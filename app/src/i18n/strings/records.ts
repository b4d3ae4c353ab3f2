import type { recordsProblems } from '@ecm/core/records';
import type { ProblemStrings, Strings } from '@i18n';

export const recordsStrings = {} satisfies Strings;

export const recordsProblemStrings: ProblemStrings<typeof recordsProblems> = {};
