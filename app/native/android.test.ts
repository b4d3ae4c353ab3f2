import { existsSync, readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { parseStringPromise } from 'xml2js';
import { all, appPath, read, TEXT_FAMILIES } from './project-files';

const MAIN = 'android/app/src/main';
const xml = (...path: string[]) =>
  parseStringPromise(read(...path), {
    mergeAttrs: true,
    explicitArray: false,
    explicitRoot: false,
  });

const manifest = await xml(MAIN, 'AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const nameOf = (element: object) => element['android:name'].split('.').at(-1);
const listed = manifest['uses-permission'];

describe('the Android project', () => {
  test('asks for the network and the calendar alone', () => {
    const asked = listed.filter(permission => permission['tools:node'] !== 'remove');
    expect(asked.map(nameOf)).toEqual(['INTERNET', 'READ_CALENDAR', 'WRITE_CALENDAR']);
  });

  test('keeps or removes each permission that a library brings', () => {
    const libraries = Object.keys(JSON.parse(read('package.json')).dependencies);
    const brought = [...libraries, 'expo-file-system']
      .map(name => `../node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(file => existsSync(appPath(file)))
      .flatMap(file => all(read(file), /<uses-permission[^>]*permission\.(\w+)/g));
    expect(listed.map(nameOf)).toEqual(expect.arrayContaining(brought));
  });

  test('declares each permission that the app asks for at run time', () => {
    const asked = readdirSync(appPath('src/platform'))
      .filter(file => /^[^.]+\.tsx?$/.test(file))
      .flatMap(file => all(read('src/platform', file), /PERMISSIONS\.ANDROID\.(\w+)/g));
    const declared = listed.filter(permission => !permission['tools:node']).map(nameOf);
    expect(declared).toEqual(expect.arrayContaining(asked));
  });

  test("trusts a CA that the phone's owner installs, and forbids plain http", async () => {
    expect(manifest.application['android:networkSecurityConfig']).toBe(
      '@xml/network_security_config',
    );
    expect(await xml(MAIN, 'res/xml/network_security_config.xml')).toEqual({
      'base-config': {
        cleartextTrafficPermitted: 'false',
        'trust-anchors': { certificates: [{ src: 'system' }, { src: 'user' }] },
      },
    });
  });

  test('leaves its data out of backups and transfers', async () => {
    const rules = await xml(MAIN, 'res/xml/data_extraction_rules.xml');
    expect(manifest.application['android:allowBackup']).toBe('false');
    expect(rules['device-transfer']).toEqual(rules['cloud-backup']);
    expect(rules['device-transfer'].exclude.map(rule => rule.domain)).toEqual(
      expect.arrayContaining(['file', 'database', 'sharedpref']),
    );
  });

  test('opens ecm:// links', () => {
    expect(manifest.application.activity['intent-filter'][1].data).toEqual({
      'android:scheme': 'ecm',
    });
  });

  test('never signs a release with the debug key', () => {
    expect(all(gradle, /signingConfig = (.*) \{/g)).toEqual(["signingConfigs.create('release')"]);
    expect(gradle).not.toMatch(/debug/i);
  });

  test('has each resource that it names', () => {
    const files = readdirSync(appPath(MAIN, 'res'), { recursive: true, encoding: 'utf8' }).filter(
      file => file.endsWith('.xml'),
    );
    const texts = [
      read(MAIN, 'AndroidManifest.xml'),
      ...files.map(file => read(MAIN, 'res', file)),
    ].join();
    const defined = [
      ...files.map(file => file.replace(/(-[^/]*)?\/(.*)\.xml/, '/$2')),
      ...[...texts.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
        ([, kind, name]) => `${kind}/${name}`,
      ),
    ];
    expect(defined).toEqual(expect.arrayContaining(all(texts, /@(\w+\/\w+)/g)));
  });

  test("ships the fonts under the web client's family names", () => {
    const weights = all(gradle, /'\d{3}([A-Z]\w+)'/g);
    expect(weights.map(weight => `PlusJakartaSans-${weight}`)).toEqual(TEXT_FAMILIES);
  });
});
