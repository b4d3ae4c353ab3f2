import { LANGUAGES } from '@ecm/core/common';
import { Settings } from 'react-native';
import { areaStrings, entries } from './catalogue';
import { chooseLanguage, errorText, restoreLanguage, translate } from './index';

const placeholders = (text = '') => [...new Set(text.match(/{{\w+}}/g))].sort().join();
const keysWhere = isFaulty =>
  entries.filter(([key, texts]) => isFaulty(texts, key)).map(([key]) => key);

test('every text and every problem code exists in all four languages', () => {
  expect(keysWhere(texts => texts.filter(text => text.trim()).length !== LANGUAGES.length)).toEqual(
    [],
  );
});

test('every translation has the placeholders of its English text', () => {
  const differs = (texts, key) =>
    !key.endsWith('_one') && texts.some(text => placeholders(text) !== placeholders(texts[0]));
  expect(keysWhere(differs)).toEqual([]);
});

test('no key or group is defined twice, and a singular has its plural', () => {
  const keys = entries.map(([key]) => key);
  const groups = areaStrings.flatMap(Object.keys);
  expect(
    [keys, groups].flatMap(list => list.filter((key, at) => list.indexOf(key) !== at)),
  ).toEqual([]);
  expect(
    keysWhere((_, key) => key.endsWith('_one') && !keys.includes(key.replace(/one$/, 'other'))),
  ).toEqual([]);
});

test('French counts zero as a singular and has a form for millions', async () => {
  await chooseLanguage('fr');
  expect(translate('roles.holders', { count: 0 })).toBe('0 utilisateur');
  expect(translate('roles.holders', { count: 1_000_000 })).toMatch(/^1\s000\s000 utilisateurs$/);
});

test('a refusal is translated, with its limit written as the language does', async () => {
  await chooseLanguage('de');
  expect(errorText({ code: 'too_big', params: { max: 10_000 } })).toBe(
    'Der größte Wert ist 10.000.',
  );
  expect(errorText({ code: 'from_a_newer_server', detail: 'Its own words.' })).toBe(
    'Its own words.',
  );
  expect(errorText(new TypeError('x'))).toBe(translate('common.unexpected'));
});

test.each(['{{name}}', '$t(common.save)', '<b>&amp;</b>', '$& $1'])(
  'the name %s stays text',
  async name => {
    await chooseLanguage('en');
    expect(translate('users.roleChanged', { name, role: 'Clerk' })).toBe(
      `${name} now has the role Clerk`,
    );
  },
);

test("a name that looks like a later placeholder does not take that one's value", async () => {
  await chooseLanguage('en');
  expect(translate('users.roleChanged', { name: '{{role}}', role: 'Clerk' })).toBe(
    '{{role}} now has the role Clerk',
  );
});

test.each([
  [['es-MX'], 'Guardar'],
  [['nl-NL', 'de_CH'], 'Speichern'],
  [['ja-JP'], 'Save'],
])('a device set to %j gets "%s"', async (tags, text) => {
  jest.mocked(Settings.get).mockReturnValueOnce(tags);
  await restoreLanguage();
  expect(translate('common.save')).toBe(text);
});
