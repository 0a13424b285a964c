import type { Page } from '@diario/core/api/route';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { JsonText } from '../http/json-text';
import type { Database } from './schema';

export function selectJsonText(db: Database, json: Expression<unknown>) {
  return db.selectNoFrom(sql<string>`(${json})::text`.as('text'));
}

/** `json` is an SQL expression that yields the whole reply. */
export async function queryJson<Reply>(
  db: Database,
  json: Expression<unknown>,
): Promise<JsonText<Reply>> {
  return new JsonText((await selectJsonText(db, json).executeTakeFirstOrThrow()).text);
}

/** The rows of `query` as a JSON array, with the columns as fields. */
export function buildJsonArray<Row>(query: RawBuilder<Row>) {
  return sql<Row[]>`to_json(array(select item from (${query}) item))`;
}

/** A list that has one page, whose items are the rows of `query`. */
export function queryJsonRows<Row>(db: Database, query: RawBuilder<Row>) {
  return queryJson<Page<Row>>(
    db,
    sql`json_build_object('items', ${buildJsonArray(query)}, 'next', null)`,
  );
}

/** A list that has one page. `itemQuery` selects one JSON column, in order. */
export function queryJsonList<Item>(db: Database, itemQuery: Expression<unknown>) {
  return queryJson<Page<Item>>(
    db,
    sql`json_build_object('items', array(${itemQuery}), 'next', null)`,
  );
}

/** Formats a `timestamptz` column as a `Timestamp`. */
export function formatTimestamp(column: string) {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
