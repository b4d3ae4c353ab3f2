import type { ProblemTable } from '../problems/table';

export const uploadsProblems = {} as const satisfies ProblemTable;
