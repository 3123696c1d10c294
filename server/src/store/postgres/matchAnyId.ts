import { sql, type RawBuilder } from 'kysely';

/** The right side of `= any(…)`. Unlike `in`, it takes one parameter for any number of ids, including none. */
export function matchAnyId(ids: string[]): RawBuilder<string> {
  return sql<string>`any(${ids}::uuid[])`;
}
