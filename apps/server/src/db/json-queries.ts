import type { Page } from '@diario/core/api/route';
import { sql, type Expression } from 'kysely';
import { JsonText } from '../http/json-text';
import type { Database } from './schema';

/** `json` is an SQL expression that yields the whole reply. */
export async function queryJson<Reply>(
  db: Database,
  json: Expression<unknown>,
): Promise<JsonText<Reply>> {
  const query = db.selectNoFrom(sql<string>`(${json})::text`.as('text'));
  return new JsonText((await query.executeTakeFirstOrThrow()).text);
}

/** A list that has one page. `itemQuery` selects one JSON column, in order. */
export function queryJsonList<Item>(db: Database, itemQuery: Expression<unknown>) {
  return queryJson<Page<Item>>(
    db,
    sql`json_build_object('items', array(${itemQuery}), 'next', null)`,
  );
}
