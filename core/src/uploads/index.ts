export * from './limits';
export * from './problems';
export * from './rules';
export * from './schemas';
export * from './sending';
