import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { CONNECTION_TIMEOUT_MS, createConnectionError } from '../src/database/connection';

const MAINTENANCE_DATABASE = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  await runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), statement).catch(
    (cause: unknown) => {
      throw createConnectionError(databaseUrl, cause);
    },
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    const isMissing = error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE;
    if (!isMissing) throw createConnectionError(databaseUrl, error);
    await runMaintenanceStatement(databaseUrl, `create database ${getQuotedName(databaseUrl)}`);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `drop database ${getQuotedName(databaseUrl)} with (force)`,
  );
}
