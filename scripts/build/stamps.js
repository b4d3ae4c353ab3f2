import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const filesOf = path =>
  statSync(path).isDirectory()
    ? readdirSync(path).flatMap(name => filesOf(join(path, name)))
    : [path];

/** A hash of the names and contents of all files below `paths`, tests aside. */
export function fingerprint(paths) {
  const hash = createHash('sha1');
  for (const file of paths.flatMap(filesOf).filter(name => !/\.test\.tsx?$/.test(name))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export const readStamp = file => (existsSync(file) ? readFileSync(file, 'utf8') : undefined);
