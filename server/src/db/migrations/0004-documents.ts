import type { Migration } from '../database';

export const createDocuments: Migration = async () => undefined;
