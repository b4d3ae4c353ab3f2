export * from './entries';
export * from './limits';
export * from './names';
export * from './problems';
export * from './rights';
export * from './schemas';
export * from './tree';
