import type { ProblemTable } from '../problems/table';

export const documentsProblems = {} as const satisfies ProblemTable;
