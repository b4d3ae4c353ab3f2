export type RecordsTables = object;
