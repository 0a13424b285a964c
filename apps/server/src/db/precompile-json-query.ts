import { CompiledQuery, sql, type Expression } from 'kysely';
import { JsonText } from '../http/json-text';
import { selectJsonText } from './json-queries';
import type { Database } from './schema';

/** A value, or the placeholder that stands for it in a precompiled query. */
export type Parameter<Value> = Value | Expression<Value>;

type Placeholders<Values> = { [Index in keyof Values]: Expression<Values[Index]> };

/**
 * `queryJson` for a long and frequent query, whose SQL text is then built only once. `buildJson`
 * receives a placeholder for each of its parameters, and must bind no value of its own.
 */
export function precompileJsonQuery<Values extends unknown[], Reply>(
  buildJson: (...placeholders: Placeholders<Values>) => Expression<Reply>,
) {
  let sqlText: string | undefined;

  function compileQuery(db: Database): string {
    const placeholders = Array.from({ length: buildJson.length }, (_, index) =>
      sql.raw(`$${index + 1}`),
    );
    const query = selectJsonText(
      db,
      buildJson(...(placeholders as Placeholders<Values>)),
    ).compile();
    if (query.parameters.length > 0) throw new Error(`buildJson binds a value in: ${query.sql}`);
    return query.sql;
  }

  return async (db: Database, ...values: Values): Promise<JsonText<Reply>> => {
    sqlText ??= compileQuery(db);
    const { rows } = await db.executeQuery(CompiledQuery.raw(sqlText, values));
    return new JsonText((rows[0] as { text: string }).text);
  };
}
