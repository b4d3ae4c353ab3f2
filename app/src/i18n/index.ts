export type { StringKey } from './catalogue';
export * from './choice';
export * from './FormatProvider';
export * from './translate';
export type { ProblemStrings, Strings } from './types';
