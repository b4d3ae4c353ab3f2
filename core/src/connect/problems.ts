import type { ProblemTable } from '../problems/table';

export const connectProblems = {} as const satisfies ProblemTable;
