import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add email text unique check (char_length(email) <= 254),
      add friend_code text unique check (friend_code ~ '^[A-HJ-NP-Z2-9]{8}$'),
      add role text not null default 'player' check (role in ('player', 'moderator')),
      add settings jsonb not null default '{}',
      add language text not null default 'en',
      add check (is_guest = (email is null) and is_guest = (friend_code is null));

    create table email_codes (
      email text not null check (char_length(email) <= 254),
      purpose text not null check (purpose in ('signIn', 'deletion')),
      code_hash hex_256 not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (email, purpose)
    );

    -- A closed table outlives its host, and a user is deleted before their table is saved.
    alter table tables drop constraint tables_host_id_fkey;
    alter table seats
      drop constraint seats_user_id_fkey,
      add foreign key (user_id) references users on delete set null;
  `.execute(database);
}
