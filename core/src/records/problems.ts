import type { ProblemTable } from '../problems/table';

export const recordsProblems = {} as const satisfies ProblemTable;
