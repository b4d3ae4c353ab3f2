// Usage: node scripts/build.js [server] [web]. Builds what is stale, and keeps stdout clear.
import './install.js';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { PARTS, SHARED_SOURCES } from './build/parts.js';
import { fingerprint, readStamp } from './build/stamps.js';

const STAMPS = '.cache/build';

async function buildIfStale(name) {
  const { sources, output, load } = PARTS[name];
  const stamp = `${STAMPS}/${name}`;
  const current = fingerprint([...SHARED_SOURCES, ...sources]);
  if (existsSync(output) && readStamp(stamp) === current) {
    return;
  }
  console.error(`Building ${output}`);
  rmSync(stamp, { force: true });
  await (await load()).build();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, current);
}

// npm runs this script at the end of an install, also of the one that install.js starts.
if (!process.env.ECM_INSTALLING) {
  const asked = process.argv.slice(2);
  await Promise.all((asked.length > 0 ? asked : Object.keys(PARTS)).map(buildIfStale));
}
