import type { scheduleProblems } from '@ecm/core/schedule';
import type { ProblemStrings, Strings } from '@i18n';

export const scheduleStrings = {} satisfies Strings;

export const scheduleProblemStrings: ProblemStrings<typeof scheduleProblems> = {};
