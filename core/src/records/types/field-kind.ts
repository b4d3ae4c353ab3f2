import type { Language } from '../../common';
import { fault, type Fault, type ProblemCode, type ProblemParams } from '../../problems';
import type { Field, FieldValue } from '../fields';

/** A value as it is stored. Money is integer cents. */
export type StoredValue = string | number | boolean;

export type Outcome<T> = { value: T; fault?: undefined } | { value?: undefined; fault: Fault };

export const accept = <T>(value: T): Outcome<T> => ({ value });

export const refuse = (code: ProblemCode, params?: ProblemParams): Outcome<never> => ({
  fault: fault(code, params),
});

/** Everything that depends on a field's type. No method is given an empty value. */
export interface FieldKind<Stored extends StoredValue = StoredValue> {
  /** From what a person typed to the API's form. Absent where the two are the same. */
  parse?(typed: string, language: Language): Outcome<FieldValue>;
  /** The reverse of `parse`. */
  write?(value: FieldValue, language: Language): string;
  /** From the API's form to the stored one. */
  check(value: unknown, field: Field): Outcome<Stored>;
  /** The reverse of `check`. Absent where the two are the same. */
  send?(stored: Stored): FieldValue;
  /** Text that sorts by code point as the values should. */
  sortKey(stored: Stored): string;
  /** What a search finds the value by, before folding. Absent where there is nothing to find. */
  searchText?(stored: Stored): string;
}
