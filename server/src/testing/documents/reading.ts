import { runDueJobs } from '../../jobs/run-jobs';
import { ok } from '../client';

export const readAll = server => runDueJobs(server.context);

export const search = (client, words: string, page = 1) =>
  ok(client.get(`/files?search=${encodeURIComponent(words)}&page=${page}`));

export const namesFound = async (client, words: string) =>
  (await search(client, words)).items.map(hit => hit.name);

export const documentOf = (client, file) => ok(client.get(`/files/${file.id}/document`));
