import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table entitlements (
      store text not null check (store in ('apple', 'google')),
      transaction_id text not null,
      user_id uuid references users on delete cascade,
      item_id text not null,
      source text not null check (source in ('purchase', 'subscription')),
      status text not null check (status in ('active', 'pending', 'inactive', 'replaced')),
      expires_at timestamptz,
      will_renew boolean not null,
      checked_at timestamptz not null,
      primary key (store, transaction_id)
    );
    create index entitlements_user on entitlements (user_id);

    create table store_notifications (
      store text not null,
      notification_id text not null,
      received_at timestamptz not null,
      primary key (store, notification_id)
    );
    create index store_notifications_received on store_notifications (received_at);
  `.execute(database);
}
