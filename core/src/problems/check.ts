import type { z } from 'zod';
import { isProblemCode } from './catalogue';
import {
  fault,
  MAX_FAULTS,
  Problem,
  type Fault,
  type FieldFaults,
  type ProblemParams,
} from './problem';

const BOUND_CODES = {
  too_small: { string: 'too_short', array: 'too_few', other: 'too_small' },
  too_big: { string: 'too_long', array: 'too_many', other: 'too_big' },
} as const;

const boundKind = (origin: string): 'string' | 'array' | 'other' =>
  origin === 'string' || origin === 'array' ? origin : 'other';

function faultOf(issue: z.core.$ZodIssue): Fault {
  if (isProblemCode(issue.message)) {
    const params = issue.code === 'custom' ? (issue.params as ProblemParams) : undefined;
    return fault(issue.message, params);
  }
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string' && issue.minimum === 1
        ? fault('required')
        : fault(BOUND_CODES.too_small[boundKind(issue.origin)], { min: Number(issue.minimum) });
    case 'too_big':
      return fault(BOUND_CODES.too_big[boundKind(issue.origin)], { max: Number(issue.maximum) });
    case 'unrecognized_keys':
      return fault('unknown_key');
    default:
      return fault(issue.input === undefined || issue.input === null ? 'required' : 'invalid');
  }
}

export type Checked<T> = { value: T; faults?: undefined } | { faults: FieldFaults };

/** Checks input against a schema. Faults are keyed by dotted path, the first one for each field. */
export function check<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return { value: result.data };
  }
  const faults: FieldFaults = {};
  for (const issue of result.error.issues.slice(0, MAX_FAULTS)) {
    const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
    faults[path.join('.')] ??= faultOf(issue);
  }
  return { faults };
}

/** Like `check`, but refuses with 422. */
export function checked<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = check(schema, input);
  if (result.faults) {
    throw Problem.invalid(result.faults);
  }
  return result.value;
}
