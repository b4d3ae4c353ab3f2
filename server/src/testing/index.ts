export * from './client';
export * from './places';
export * from './test-server';
export * from './upload';
export * from './folders';
export * from './records';
