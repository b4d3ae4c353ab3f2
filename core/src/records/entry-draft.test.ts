import { describe, expect, it } from 'vitest';
import { changedValues, draftOf, mergeLists } from './entry-draft';

const fields = [
  { key: 'amount', type: 'money' },
  { key: 'note', type: 'text' },
  { key: 'status', type: 'select', options: ['Paid'] },
  { key: 'document', type: 'fileLink', required: true },
];
const base = {
  values: { amount: '5.00', note: 'Call', status: 'Disputed' },
  closedFields: ['document'],
};

describe('the draft of an entry', () => {
  it('sends only what was changed, and passes a retired option and a closed file', () => {
    const draft = { ...draftOf(fields, base, 'de'), amount: '12,5', note: ' ' };
    expect(changedValues(fields, draft, base, 'de')).toEqual({
      value: { amount: '12.50', note: null },
    });
  });

  it('names every fault of a new entry', () => {
    expect(changedValues(fields, { amount: '1.575' }, undefined, 'en').faults).toMatchObject({
      amount: { code: 'too_many_decimals' },
      document: { code: 'required' },
    });
  });

  it("keeps both people's changes to the attachments", () => {
    expect(mergeLists(['a', 'b', 'c'], ['b', 'c', 'mine'], ['a', 'c', 'theirs'])).toEqual([
      'c',
      'theirs',
      'mine',
    ]);
  });
});
