import type { ProblemTable } from '../problems/table';

export const filesProblems = {} as const satisfies ProblemTable;
