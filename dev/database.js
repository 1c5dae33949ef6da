import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import dotenv from 'dotenv';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNREACHABLE_MESSAGE =
  'Cannot use PostgreSQL. Start it, or set DATABASE_URL to a role that may create databases, ' +
  'such as postgres://user:password@localhost/rifqa_dev';

dotenv.config({ quiet: true });

/** The address that `psql` would use: the local socket, as the current user. */
function getLocalUrl() {
  const { PGHOST, PGPORT = 5432, PGUSER = userInfo().username } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find(path => existsSync(`${path}/.s.PGSQL.${PGPORT}`));
  const host = encodeURIComponent(PGHOST ?? socketDirectory ?? 'localhost');
  return `postgres://${encodeURIComponent(PGUSER)}@${host}:${PGPORT}/rifqa_dev`;
}

export const getDevDatabaseUrl = () => process.env.DATABASE_URL || getLocalUrl();

/** Returns the address of another database on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export const getDatabaseName = databaseUrl =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

export class DatabaseSetupError extends Error {}

async function runAdminStatement(text, values) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new DatabaseSetupError(`${UNREACHABLE_MESSAGE} (${error.message || error.code})`);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName) {
  const result = await runAdminStatement('select from pg_database where datname = $1', [
    databaseName,
  ]);
  return result.rowCount > 0;
}

/** Returns the address of the new database. */
export async function createEmptyDatabase(databaseName, templateName = 'template0') {
  const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await runAdminStatement(`create database ${name} template ${template} encoding 'UTF8'`);
  return getDatabaseUrl(databaseName);
}

export const dropDatabase = databaseName =>
  runAdminStatement(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
