import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

type Values = Record<string, string | number | null>;

class Slot {
  constructor(readonly name: string) {}
}

const slots = new Proxy({}, { get: (_, name: string) => new Slot(name) });

/**
 * Builds a query once and reuses its SQL, which takes longer to build than SQLite takes to run it.
 * `build` gets stand-ins for the values, so it passes them on as parameters and never reads them.
 */
export function prepared<V extends Values, Row>(
  build: (db: Db, values: V) => Compilable<Row>,
): (db: Db, values: V) => Promise<Row[]> {
  const byDialect = new Map<unknown, CompiledQuery<Row>>();
  return async (db, values) => {
    const executor = db.getExecutor();
    const dialect = executor.adapter.constructor;
    const query = byDialect.get(dialect) ?? build(db, slots as V).compile();
    byDialect.set(dialect, query);
    const parameters = query.parameters.map(slot =>
      slot instanceof Slot ? values[slot.name] : slot,
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
