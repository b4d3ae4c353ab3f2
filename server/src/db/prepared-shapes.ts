import type { Compilable } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './database';
import { prepared } from './prepared';

export type Slots = Record<string, string | number | null>;

/** `prepared` for a query whose text depends on a `shape`, such as the number of its conditions. */
export function preparedShapes<Shape, Row>(
  build: (db: Db, shape: Shape, values: Slots) => Compilable<Row>,
): (db: Db, shape: Shape, values: Slots) => Promise<Row[]> {
  const queries = new LRUCache<string, (db: Db, values: Slots) => Promise<Row[]>>({ max: 200 });
  return (db, shape, values) => {
    const name = JSON.stringify(shape);
    const query =
      queries.get(name) ?? prepared((builder, slots: Slots) => build(builder, shape, slots));
    queries.set(name, query);
    return query(db, values);
  };
}
