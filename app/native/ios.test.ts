import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { LANGUAGES, PRODUCT_VERSION } from '@ecm/core/common';
import plist from 'plist';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import xcode from 'xcode';
import { all, appPath, read, TEXT_FAMILIES } from './project-files';

const PROJECT = 'ios/ECM.xcodeproj/project.pbxproj';
const info = plist.parse(read('ios/ECM/Info.plist'));
const { objects } = xcode.project(appPath(PROJECT)).parseSync().hash.project;
const entries = (section: string) =>
  Object.values<any>(objects[section]).filter(entry => typeof entry === 'object');
const paths = entries('PBXFileReference')
  .filter(file => file.sourceTree === '"<group>"')
  .map(file => file.path.replaceAll('"', ''));
const fonts = paths.filter(path => path.endsWith('.ttf'));
const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

describe('the iOS project', () => {
  test('names only files and objects that exist', () => {
    const ids = Object.values<object>(objects).flatMap(Object.keys);
    expect(paths.filter(path => !existsSync(appPath('ios', path)))).toEqual([]);
    expect(ids).toEqual(expect.arrayContaining(all(read(PROJECT), /\b([0-9A-F]{24})\b/g)));
  });

  test('explains each permission that its handlers ask for', () => {
    expect(read('ios/Podfile')).toContain("setup_permissions(['Calendars', 'Camera'])");
    expect(usageKeys.map(key => key.slice(2, -'UsageDescription'.length))).toEqual([
      'CalendarsFullAccess',
      'Calendars',
      'Camera',
      'LocalNetwork',
      'PhotoLibraryAdd',
      'PhotoLibrary',
    ]);
  });

  test.each(LANGUAGES)('has the usage texts in %s', language => {
    const file = `ECM/${language}.lproj/InfoPlist.strings`;
    const texts = read('ios', file);
    expect(info.CFBundleLocalizations).toContain(language);
    expect(paths).toContain(file);
    expect(all(texts, /^"(\w+)" = ".+";$/gm)).toEqual(usageKeys);
    expect(usageKeys.filter(key => texts.includes(info[key]))).toEqual(
      language === 'en' ? usageKeys : [],
    );
  });

  test('makes no exception to transport security in a release', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
  });

  test('opens ecm:// links', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['ecm']);
  });

  test("ships the fonts, whose PostScript names are the web client's family names", () => {
    expect(info.UIAppFonts).toEqual([
      'MaterialDesignIcons.ttf',
      ...fonts.map(path => basename(path)),
    ]);
    TEXT_FAMILIES.forEach((family, index) => {
      const name = Buffer.from(family, 'utf16le').swap16();
      expect(readFileSync(appPath('ios', fonts[index])).includes(name), family).toBe(true);
    });
  });

  test('has an icon that the App Store takes', async () => {
    const icon = sharp(appPath('ios/ECM/Images.xcassets/AppIcon.appiconset/icon.png'));
    expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  test('carries the version of the packages', () => {
    const packages = ['package.json', '../package.json'].map(
      file => JSON.parse(read(file)).version,
    );
    const versions = [...all(read(PROJECT), /MARKETING_VERSION = (.*);/g), ...packages];
    expect(new Set(versions)).toEqual(new Set([PRODUCT_VERSION]));
  });
});
