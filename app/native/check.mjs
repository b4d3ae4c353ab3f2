// All of a phone build that runs with no Android SDK and no Xcode. Run from app/.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';

const require = createRequire(import.meta.url);
const OUT = resolve('.cache/phones');
const HERMESC = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' };

const inPackage = (name, path) => join(dirname(require.resolve(`${name}/package.json`)), path);
const run = (program, ...args) =>
  execFileSync(program, args, { env, encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 28 });
const node = (...args) => run(process.execPath, ...args);
const autolinking = (command, platform) =>
  JSON.parse(node(inPackage('expo', 'bin/autolinking'), command, '--json', '--platform', platform));

const installed = name => resolve('../node_modules', name);
const nativeLibraries = Object.keys(require('../package.json').dependencies).filter(
  name => name !== 'react-native' && existsSync(join(installed(name), 'android')),
);

function bundle(platform, out) {
  const file = join(out, 'index.js');
  node(
    require.resolve('@expo/cli'),
    ...['export:embed', '--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', resolve('index.ts'), '--assets-dest', out],
    ...['--bundle-output', file, '--sourcemap-output', `${file}.map`],
  );
  const { sections } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  const strays = /\/server\/src\/|\/app\/src\/(testing\/|.*\.web\.)|\/react-native-web\//;
  assert.deepEqual(
    sources.filter(source => strays.test(source)),
    [],
  );
  return `${sources.length} modules`;
}

function hermesc(_, out) {
  const bytecode = join(out, 'index.hbc');
  const program = inPackage('hermes-compiler', `hermesc/${HERMESC}/hermesc`);
  run(program, '-O', '-w', '-emit-binary', '-out', bytecode, join(out, 'index.js'));
  return `${(readFileSync(bytecode).length / 2 ** 20).toFixed(1)} MB of bytecode`;
}

function autolink(platform) {
  const { dependencies } = autolinking('react-native-config', platform);
  const linked = [
    ...Object.keys(dependencies).filter(name => dependencies[name].platforms[platform]),
    ...autolinking('resolve', platform === 'ios' ? 'apple' : platform).modules.map(
      module => module.packageName,
    ),
  ];
  assert.deepEqual(
    nativeLibraries.filter(name => !linked.includes(name)),
    [],
  );
  return `${new Set(linked).size} libraries`;
}

function codegen(platform, out) {
  const folder = join(out, 'codegen');
  const script = inPackage('react-native', 'scripts/generate-codegen-artifacts.js');
  node(script, '--path', resolve(), '--targetPlatform', platform, '--outputPath', folder);
  const files = readdirSync(folder, { recursive: true });
  const specs = nativeLibraries.flatMap(
    name =>
      JSON.parse(readFileSync(join(installed(name), 'package.json'))).codegenConfig?.name ?? [],
  );
  assert.deepEqual(
    specs.filter(spec => !files.some(file => file.includes(spec))),
    [],
  );
  return `${specs.length} specifications`;
}

rmSync(OUT, { recursive: true, force: true });
for (const platform of ['android', 'ios']) {
  const out = join(OUT, platform);
  mkdirSync(out, { recursive: true });
  for (const check of [autolink, codegen, bundle, hermesc]) {
    console.log(`${platform} ${check.name}: ${check(platform, out)}`);
  }
}
