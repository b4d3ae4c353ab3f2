export { ADMIN_EMAIL, ok, PASSWORD } from '@ecm/server/testing';
export * from './device';
export * from './fake';
export * from './network';
export * from './render-app';
export * from './steps';
