import { sql, type RawBuilder } from 'kysely';

/** The right side of `in`, as one parameter, so that SQLite's parameter limit does not apply. */
export function toSqlList(values: readonly string[]): RawBuilder<string> {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}
