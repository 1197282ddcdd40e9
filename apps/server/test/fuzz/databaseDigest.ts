import { sql } from 'kysely';
import type { Database } from '../../src/database/schema';

type ReadDigest = () => Promise<unknown>;

/**
 * Returns a function whose result changes with any committed insert, update or delete, because
 * each row version carries the id of its transaction in `xmin`. PL/pgSQL caches the query's plan.
 */
export async function createDigestReader(database: Database): Promise<ReadDigest> {
  const tables = await database.introspection.getTables();
  const digests = tables.map(
    ({ name }) => `select '${name}' as name, sum(xmin::text::bigint) as digest from ${name}`,
  );
  await sql`
    create or replace function read_digest() returns json language plpgsql as $$ begin
      return (select json_object_agg(name, digest) from (${sql.raw(digests.join(' union all '))}) t);
    end $$
  `.execute(database);
  return async () => (await sql`select read_digest()`.execute(database)).rows;
}
