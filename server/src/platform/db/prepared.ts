import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';

import type { Db } from '../scope';

const names = new Map<string, string>();

/** The name under which PostgreSQL keeps this statement's plan, if it is a prepared one. */
export const statementName = (text: string): string | undefined => names.get(text);

/** For a fixed SQL text only: each connection keeps every named statement until it closes. */
export function nameStatement(text: string): void {
  if (!names.has(text)) names.set(text, `tresse_${names.size}`);
}

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

/** Stands for the value of that name, wherever Kysely or `sql` takes an expression. */
export type Param<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

/**
 * A hot query, built once by Kysely and planned once a connection by PostgreSQL. Call it at the top
 * of a module, since only the values of its parameters can vary.
 *
 *     const findUser = prepared((db, param: Param<{ id: string }>) =>
 *       db.selectFrom('users').select('email').where('id', '=', param('id')),
 *     );
 *     const [user] = await findUser(scope.db, { id });
 */
export function prepared<Values, Row>(
  build: (db: Db, param: Param<Values>) => Compilable<Row> | RawBuilder<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;

  return async (db, values) => {
    if (!compiled) {
      const param = ((name) => sql.val(new Placeholder(name))) as Param<Values>;
      compiled = build(db, param).compile(db);
      nameStatement(compiled.sql);
    }
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    return rows;
  };
}

/**
 * A parameter that the planner does not look at. Given a list or a limit whose size it can see,
 * PostgreSQL finds a plan made for it cheaper than the kept one, and so plans on every call.
 */
export const unseen = <Value>(value: RawBuilder<Value>, type: string): RawBuilder<Value> =>
  sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;
