import { expect, it } from 'vitest';
import { answerPatienceMs, convertedName, kindOf } from '.';

const bytes = text => [...text].map(character => character.charCodeAt(0));

it.each([
  ['IMG_1.HEIC', 1, 'IMG_1.jpg'],
  ['IMG_1.JPEG', 1, 'IMG_1.JPEG'],
  ['Scan 2026-03-02 09.15', 1, 'Scan 2026-03-02 09.15.jpg'],
  ['page.jpg ', 3, 'page.pdf'],
  ['bill.pdf', 1, 'bill.jpg'],
])('names %s with %i pages %s', (name, pages, expected) => {
  expect(convertedName(name, pages)).toBe(expected);
});

it.each([
  ['documents', '\xff\xd8\xff\xe1', false, 'photo'],
  ['documents', '\0\0\0\x18ftypheic', false, 'photo'],
  ['documents', '\0\0\0\x18ftypisom', false, 'document'],
  ['documents', '\x89PNG', false, 'document'],
  ['library', '\x89PNG', false, 'photo'],
  ['camera', '\xff\xd8\xff\xe1', true, 'document'],
])(
  'takes a file from %s that starts %j, keeping the original: %s, as a %s',
  (source, start, keep, kind) => {
    expect(kindOf(source, bytes(start), keep)).toBe(kind);
  },
);

it('waits longer for the answer to a long scan than to a small document', () => {
  expect(answerPatienceMs('document', [{ size: 1000 }])).toBe(20_010);
  expect(answerPatienceMs('scan', Array(30).fill({ size: 500_000 }))).toBe(150_000);
});
