import type { Migration } from '../database';

export const createFiles: Migration = async () => undefined;
