export * from './address';
export * from './currencies';
export * from './links';
export * from './problems';
export * from './profiles';
export * from './test-server';
export * from './verdict';
