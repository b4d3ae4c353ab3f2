export * from './problems';
export * from './roles';
export * from './sessions';
export * from './store';
export * from './tokens';
export * from './users';
