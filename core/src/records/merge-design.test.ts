import { expect, it } from 'vitest';
import { mergeDesigns } from './merge-design';

const field = (key, rest = {}) => ({ key, label: key, type: 'text', options: [], ...rest });
const design = (fields, rest = {}) => ({ name: 'Keys', category: '', fields, ...rest });
const [a, b, c] = ['a', 'b', 'c'].map(key => field(key));

it('keeps what each side changed, added and removed', () => {
  const added = field(undefined, { label: 'Mine' });
  const merged = mergeDesigns(
    design([field('a', { options: ['x', 'y'] }), b, c]),
    design([field('a', { label: 'A', options: ['x', 'y', 'm'] }), c, added], { name: 'Locks' }),
    design([field('a', { required: true, options: ['y', 't'] }), b, field('d')], {
      category: 'Site',
    }),
  );
  expect(merged).toEqual(
    design(
      [field('a', { label: 'A', required: true, options: ['y', 'm', 't'] }), added, field('d')],
      {
        name: 'Locks',
        category: 'Site',
      },
    ),
  );
});

it('takes the order of the side that moved a field', () => {
  const [base, moved] = [design([a, b, c]), design([c, a, b])];
  expect(mergeDesigns(base, base, moved)).toEqual(moved);
  expect(mergeDesigns(base, moved, base)).toEqual(moved);
});
