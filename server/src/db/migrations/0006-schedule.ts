import type { Migration } from '../database';

export const createSchedule: Migration = async () => undefined;
