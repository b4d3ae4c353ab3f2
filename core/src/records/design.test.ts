import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../common';
import { check, checked } from '../problems';
import { EMPTY_DESIGN, MAX_FIELDS_EVER, redesign } from './design';
import { fieldDraftsSchema } from './fields';
import { newRecordSetSchema } from './record-sets';
import { setTemplate, TEMPLATE_IDS } from './templates';

const texts = (...labels) =>
  checked(
    fieldDraftsSchema,
    labels.map(label => ({ label, type: 'text' })),
  );
const keysOf = design => design.fields.map(field => field.key);

describe('the design of a record set', () => {
  it('makes a readable key from any label', () => {
    const design = redesign(EMPTY_DESIGN, texts('Größe (m²)', '請求書', '2nd', 'Constructor', '!'));
    expect(keysOf(design)).toEqual([
      'grosse_m2',
      'field',
      'field_2_nd',
      'constructor_2',
      'field_2',
    ]);
  });

  it('never hands out the key or the number of a removed field again', () => {
    const emptied = redesign(redesign(EMPTY_DESIGN, texts('Note')), []);
    expect(redesign(emptied, texts('Note')).fields).toMatchObject([{ key: 'note_2', number: 1 }]);
    expect(() => redesign(emptied, [{ ...texts('Note')[0], key: 'note' }])).toThrow(/removed/);
  });

  it('refuses more fields than a set can number', () => {
    const removed = Array.from({ length: MAX_FIELDS_EVER }, (_, number) => ({
      key: `f${number}`,
      number,
    }));
    expect(() => redesign({ fields: [], removed }, texts('Note'))).toThrow(/at most/);
  });

  it.each([
    [[{ key: '__proto__' }], '0.key', 'field_key_invalid'],
    [[{ key: 'constructor' }], '0.key', 'field_key_taken'],
    [[{ key: 'a' }, { key: 'a', label: 'Other' }], '1.key', 'field_key_taken'],
    [[{}, { label: ' NOTE' }], '1.label', 'field_label_taken'],
    [[{ type: 'select' }], '0.options', 'options_missing'],
    [[{ type: 'select', options: ['Open', 'open'] }], '0.options', 'option_repeated'],
  ])('refuses %j', (drafts, path, code) => {
    const input = drafts.map(draft => ({ label: 'Note', type: 'text', ...draft }));
    expect(check(fieldDraftsSchema, input).faults).toMatchObject({ [path]: { code } });
  });

  it('has valid templates in each language, with employees for administrators only', () => {
    for (const id of TEMPLATE_IDS) {
      for (const language of LANGUAGES) {
        const template = setTemplate(id, language);
        expect(check(newRecordSetSchema, template).faults).toBeUndefined();
        expect(template.administratorsOnly).toBe(id === 'employees');
      }
    }
  });
});
