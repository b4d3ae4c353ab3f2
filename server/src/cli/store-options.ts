import { constants } from 'node:fs';
import { access, mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { Option, type Command } from 'commander';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { OperatorError } from '../operator-error';
import { openStorage } from '../storage/open';
import type { Storage } from '../storage/storage';

export interface StoreOptions {
  data: string;
  database?: string;
  storage?: string;
}

export interface StorePlaces {
  folder: string;
  tls: string;
  database: string;
  storage: string;
}

/** A flag with its variable: `--public-url` is also `ECM_PUBLIC_URL`. */
export function flag(flags: string, description: string): Option {
  const option = new Option(flags, description);
  return option.env(`ECM_${option.name().toUpperCase().replaceAll('-', '_')}`);
}

export const withStoreOptions = (command: Command): Command =>
  command
    .addOption(flag('--data <dir>', 'the data folder').default('data'))
    .addOption(flag('--database <url>', 'a postgres:// URL, in place of SQLite in the data folder'))
    .addOption(flag('--storage <url>', 'an s3:// URL, in place of files in the data folder'));

function urlOf(option: string, value: string | undefined, scheme: RegExp): string | undefined {
  if (value && !scheme.test(value)) {
    throw new OperatorError(`${option} is not a URL of the right kind. See "ecm serve --help".`);
  }
  return value || undefined;
}

export function storePlaces(options: StoreOptions): StorePlaces {
  const folder = resolve(options.data);
  return {
    folder,
    tls: join(folder, 'tls'),
    database:
      urlOf('--database', options.database, /^postgres(ql)?:\/\//) ?? join(folder, 'ecm.db'),
    storage: urlOf('--storage', options.storage, /^s3:\/\//) ?? join(folder, 'objects'),
  };
}

/** Creates the data folder, readable by its owner alone. */
export async function prepareFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot write to the data folder ${folder} (${code}). Change its rights, or choose another with --data.`,
    );
  }
}

export async function openStore(
  places: StorePlaces,
): Promise<{ database: Database; storage: Storage }> {
  const database = await openDatabase(places.database, new Date()).catch(error => {
    const { message, code } = error as NodeJS.ErrnoException;
    throw error instanceof OperatorError
      ? error
      : new OperatorError(`Cannot open the database: ${message || code}`);
  });
  return { database, storage: await openStorage(places.storage) };
}
