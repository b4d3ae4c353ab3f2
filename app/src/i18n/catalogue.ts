import { problemCatalogue } from '@ecm/core/problems';
import { accountsStrings } from './strings/accounts';
import { accountsProblemStrings } from './strings/accounts.problems';
import { commonStrings } from './strings/common';
import { commonProblemStrings } from './strings/common.problems';
import { connectProblemStrings, connectStrings } from './strings/connect';
import { documentsProblemStrings, documentsStrings } from './strings/documents';
import { filesProblemStrings, filesStrings } from './strings/files';
import { recordsProblemStrings, recordsStrings } from './strings/records';
import { scheduleProblemStrings, scheduleStrings } from './strings/schedule';
import { uploadsProblemStrings, uploadsStrings } from './strings/uploads';
import type { KeysOf, Strings, Wording } from './types';

export const areaStrings = [
  commonStrings,
  accountsStrings,
  connectStrings,
  filesStrings,
  uploadsStrings,
  documentsStrings,
  recordsStrings,
  scheduleStrings,
] as const;

type KeysOfEach<Area> = Area extends unknown ? KeysOf<Area> : never;
export type StringKey = KeysOfEach<(typeof areaStrings)[number]>;

const problemStrings: Record<string, readonly string[]> = {
  ...commonProblemStrings,
  ...accountsProblemStrings,
  ...connectProblemStrings,
  ...filesProblemStrings,
  ...uploadsProblemStrings,
  ...documentsProblemStrings,
  ...recordsProblemStrings,
  ...scheduleProblemStrings,
};

type Entry = [key: string, texts: readonly string[]];

const isWording = (value: Wording | Strings): value is Wording => Array.isArray(value);

const entriesOf = (group: Strings, prefix = ''): Entry[] =>
  Object.entries(group).flatMap(([key, value]): Entry[] =>
    isWording(value) ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

/** Every text by its dotted key, in the order of core's `LANGUAGES`. */
export const entries: Entry[] = [
  ...areaStrings.flatMap(area => entriesOf(area)),
  ...Object.entries(problemCatalogue).map(([code, [, english]]): Entry => [
    `problem.${code}`,
    [english, ...(problemStrings[code] ?? [])],
  ]),
];
