import { sql } from 'kysely';

/** Over a left join on `profiles`, since an API client can join an academy without a profile. */
export const PERSON_PROFILE_COLUMNS = sql`
  coalesce("displayName", 'Sem nome') as "displayName", "avatarHash"`;

/** The `Person` whose user id is in `column`. */
export function buildPersonJson(column: string) {
  return sql`(select to_json(person) from (
    select ${sql.ref(column)} as "userId", ${PERSON_PROFILE_COLUMNS}
    from (select) one_row left join profiles on profiles.id = ${sql.ref(column)}
  ) person)`;
}
