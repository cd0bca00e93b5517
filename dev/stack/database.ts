import { Client, escapeIdentifier } from 'pg';

import { SetupError } from './SetupError';

const defaultDatabaseUrl = 'postgresql://dareecha:dareecha@localhost:5432/dareecha';
const connectionTimeoutMs = 10_000;

export function getConfiguredDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL ?? defaultDatabaseUrl;
  if (!URL.canParse(databaseUrl) || getDatabaseName(databaseUrl) === '') {
    throw new SetupError(`DATABASE_URL is not a database URL. Example: ${defaultDatabaseUrl}`);
  }
  return databaseUrl;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function withMaintenanceClient(
  databaseUrl: string,
  runQueries: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: connectionTimeoutMs,
  });
  try {
    await client.connect();
    await runQueries(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}). Start it, and set DATABASE_URL to a role that can create databases.`,
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await withMaintenanceClient(databaseUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}
