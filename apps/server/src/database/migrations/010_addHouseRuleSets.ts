import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table house_rule_sets (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      game_id text not null,
      name text not null check (char_length(name) between 1 and 30),
      overrides jsonb not null,
      created_at timestamptz not null,
      primary key (user_id, id)
    );
  `.execute(database);
}
