import { ok, type Client } from './client';

/** Creates a folder that a test only needs to exist, and returns its id. */
export const madeFolder = async (client: Client, name: string, more = {}): Promise<string> =>
  (await ok(client.post('/folders', { name, ...more }))).id;

export const openTo = (readRoleIds: string[], writeRoleIds = readRoleIds) => ({
  readRoleIds,
  writeRoleIds,
});

/** The names in a collection, in its order. */
export const namesAt = async (client: Client, path: string): Promise<string[]> =>
  (await ok(client.get(path))).items.map(item => item.name);
