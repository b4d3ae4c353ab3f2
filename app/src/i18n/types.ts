/** One text in English, German, French and Spanish. */
export type Wording = readonly [en: string, de: string, fr: string, es: string];

export interface Strings {
  readonly [key: string]: Wording | Strings;
}

/** An area's problem codes in German, French and Spanish. The English text is core's. */
export type ProblemStrings<Table> = Record<
  keyof Table,
  readonly [de: string, fr: string, es: string]
>;

type WithoutPlural<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

export type KeysOf<Group> = {
  [Key in keyof Group & string]: Group[Key] extends readonly string[]
    ? WithoutPlural<Key>
    : `${Key}.${KeysOf<Group[Key]>}`;
}[keyof Group & string];
