export * from './catalogue';
export * from './check';
export * from './problem';
export type { ProblemTable } from './table';
