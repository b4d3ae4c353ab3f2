import type { Migration } from '../database';

export const createRecords: Migration = async () => undefined;
