import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table cosmetics (
      id text primary key,
      type text not null check (type in ('back', 'face', 'mat')),
      rarity text not null check (rarity in ('common', 'rare', 'epic', 'legendary')),
      unique (id, type)
    );
    insert into cosmetics (id, type, rarity) values
      ('back:foil', 'back', 'legendary'),
      ('back:nightSky', 'back', 'epic'),
      ('back:stainedGlass', 'back', 'epic'),
      ('back:deco', 'back', 'epic'),
      ('back:waves', 'back', 'rare'),
      ('back:botanical', 'back', 'rare'),
      ('back:sunset', 'back', 'rare'),
      ('back:azulejo', 'back', 'rare'),
      ('back:harlequin', 'back', 'common'),
      ('back:tartan', 'back', 'common'),
      ('back:red', 'back', 'common'),
      ('back:blue', 'back', 'common'),
      ('back:green', 'back', 'common'),
      ('back:purple', 'back', 'common'),
      ('back:black', 'back', 'common'),
      ('back:orange', 'back', 'common'),
      ('face:midnight', 'face', 'legendary'),
      ('face:heritage', 'face', 'epic'),
      ('face:modern', 'face', 'rare'),
      ('face:classic', 'face', 'common'),
      ('mat:observatory', 'mat', 'legendary'),
      ('mat:ballroom', 'mat', 'epic'),
      ('mat:damask', 'mat', 'epic'),
      ('mat:lagoon', 'mat', 'rare'),
      ('mat:walnut', 'mat', 'rare'),
      ('mat:linen', 'mat', 'common'),
      ('mat:green', 'mat', 'common'),
      ('mat:blue', 'mat', 'common'),
      ('mat:wine', 'mat', 'common');

    create table user_cosmetics (
      user_id uuid not null references users on delete cascade,
      cosmetic_id text not null,
      type text not null,
      is_earned boolean not null default false,
      is_declared boolean not null default false,
      is_equipped boolean not null default false,
      primary key (user_id, cosmetic_id),
      foreign key (cosmetic_id, type) references cosmetics (id, type)
    );
    create index user_cosmetics_cosmetic on user_cosmetics (cosmetic_id, type);
    create unique index user_cosmetics_equipped on user_cosmetics (user_id, type) where is_equipped;
  `.execute(database);
}
