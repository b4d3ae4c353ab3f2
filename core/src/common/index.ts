export * from './durations';
export * from './problems';
export * from './product';
export * from './schemas';
export * from './text';
