export * from './dates';
export * from './events';
export * from './problems';
export * from './shift-plan';
export * from './shifts';
export * from './spans';
export * from './time-entries';
export * from './time-report';
