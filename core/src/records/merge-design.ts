import { mergeLists } from './entry-draft';
import type { FieldDraft } from './fields';

export interface DesignDraft {
  name: string;
  category: string;
  fields: FieldDraft[];
}

/** Their value of each property that `mine` left as it was in `base`. */
function mergeProperties<T extends object>(base: T, mine: T, theirs: T): T {
  const kept = (Object.keys(mine) as Array<keyof T>).filter(name => mine[name] !== base[name]);
  return { ...theirs, ...Object.fromEntries(kept.map(name => [name, mine[name]])) };
}

/** `mergeLists` in the order of whoever changed the list, and in mine if both did. */
const mergeInOrder = (base: string[], mine: string[], theirs: string[]): string[] =>
  mine.join('\n') === base.join('\n') ? theirs : mergeLists(base, theirs, mine);

/** Fields by key. One that is not saved yet goes by its place, which no key can spell. */
const byKey = ({ fields }: DesignDraft): Map<string, FieldDraft> =>
  new Map(fields.map((field, index) => [field.key ?? String(index), field]));

/** A design after two people changed it. Where both changed one thing, mine holds; a removal always does. */
export function mergeDesigns(
  base: DesignDraft,
  mine: DesignDraft,
  theirs: DesignDraft,
): DesignDraft {
  const [before, my, their] = [byKey(base), byKey(mine), byKey(theirs)];
  const keys = mergeInOrder([...before.keys()], [...my.keys()], [...their.keys()]);
  const fields = keys.flatMap(key => {
    const [old, own, other] = [before.get(key), my.get(key), their.get(key)];
    if (!old || !own || !other) {
      return own ?? other ?? [];
    }
    const options = mergeInOrder(old.options, own.options, other.options);
    return { ...mergeProperties(old, own, other), options };
  });
  return { ...mergeProperties(base, mine, theirs), fields };
}
