import type { connectProblems } from '@ecm/core/connect';
import type { ProblemStrings, Strings } from '@i18n';

export const connectStrings = {} satisfies Strings;

export const connectProblemStrings: ProblemStrings<typeof connectProblems> = {};
