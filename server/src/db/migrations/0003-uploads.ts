import type { Migration } from '../database';

export const createUploads: Migration = async () => undefined;
