import { expect, it } from 'vitest';
import { emailSchema } from './users';

it.each([' Jo@Example.org ', 'Jo Groß <Jo@Example.org>', 'mailto:jo@example.org'])(
  'reads the pasted address "%s"',
  typed => expect(emailSchema.parse(typed)).toBe('jo@example.org'),
);
