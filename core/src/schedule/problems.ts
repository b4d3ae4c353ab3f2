import type { ProblemTable } from '../problems/table';

export const scheduleProblems = {} as const satisfies ProblemTable;
