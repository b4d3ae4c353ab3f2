export * from './formats';
export * from './limits';
export * from './problems';
export * from './search-text';
export * from './text-state';
export * from './schemas';
