import type { Compilable, CompiledQuery, RawBuilder } from 'kysely';
import type { Db } from './tables';

class Slot {
  constructor(readonly name: string) {}
}

const slots = new Proxy({}, { get: (_target, name: string) => new Slot(name) });

export type Prepared<Values, Row> = (db: Db, values: Values) => Promise<Row[]>;

/**
 * Builds a query's SQL once, since Kysely takes longer to build a busy query than SQLite takes to
 * run it. `build` is given stand-ins for the values: it may pass them to Kysely, but not read them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): Prepared<Values, Row> {
  const byDialect = new Map<unknown, CompiledQuery<Row>>();
  return async (db, values) => {
    const executor = db.getExecutor();
    const dialect = executor.adapter.constructor;
    let query = byDialect.get(dialect);
    if (!query) byDialect.set(dialect, (query = build(db, slots as Values).compile()));
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

export function preparedSql<Values extends object, Row>(
  build: (values: Values) => RawBuilder<Row>,
): Prepared<Values, Row> {
  return prepared((db, values: Values) => ({ compile: () => build(values).compile(db) }));
}

/** One prepared query for each shape, such as a feed with and without a cursor. */
export function preparedByShape<Shape, Values extends object, Row>(
  build: (db: Db, values: Values, shape: Shape) => Compilable<Row>,
): (db: Db, values: Values, shape: Shape) => Promise<Row[]> {
  const byShape = new Map<string, Prepared<Values, Row>>();
  return (db, values, shape) => {
    const key = JSON.stringify(shape);
    let query = byShape.get(key);
    if (!query) byShape.set(key, (query = prepared((on, given) => build(on, given, shape))));
    return query(db, values);
  };
}
