export type DocumentsTables = object;
