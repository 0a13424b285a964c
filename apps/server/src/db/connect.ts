import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Database } from './schema';

const CONNECT_TIMEOUT_MS = 5_000;
const MAX_PREPARED_STATEMENTS = 500;
const MAX_PREPARED_PARAMETERS = 32;

/** SQLSTATE classes: connection, transaction rollback, resources and operator intervention. */
const TRANSIENT_ERROR_CODE = /^(08|40|53|57)/;

/** The query failed for a reason that a retry can outlast. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('PostgreSQL is unavailable', { cause });
  }
}

function createTypeParsers() {
  const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  // pg would turn a date into a Date in the server's time zone.
  parsers.setTypeParser(DATE, String);
  // `new Date` cannot read an offset with seconds, which São Paulo's zone has before 1914.
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

const statementNames = new Map<string, string>();

/** pg prepares a named statement once per connection. Bulk statements vary, so they get no name. */
function getStatementName(text: string, parameterCount: number): string | undefined {
  if (parameterCount === 0 || parameterCount > MAX_PREPARED_PARAMETERS) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((cause: unknown) => {
    throw new DatabaseUnavailableError(cause);
  });
  async function query(text: string, values: unknown[]) {
    try {
      return await client.query({ text, values, name: getStatementName(text, values.length) });
    } catch (error) {
      if (error instanceof pg.DatabaseError) {
        throw TRANSIENT_ERROR_CODE.test(error.code ?? '')
          ? new DatabaseUnavailableError(error)
          : error;
      }
      // PostgreSQL did not answer. The pool would reuse the connection unless it is closed.
      void client.end();
      throw new DatabaseUnavailableError(error);
    }
  }
  // The cast drops Kysely's cursor overload of `query`, which nothing here uses.
  return {
    query,
    release: (discard?: boolean) => client.release(discard),
  } as unknown as PostgresPoolClient;
}

export interface DatabaseConnection {
  db: Database;
  /** For libraries that take a pg pool. `pool.end()` closes both. */
  pool: pg.Pool;
}

/** `timeoutSec` limits each query and each pause within a transaction. Zero means no limit. */
export function connectDatabase(
  databaseUrl: string,
  poolSize: number,
  timeoutSec = 0,
): DatabaseConnection {
  const timeoutMs = timeoutSec * 1000;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // The driver enforces this one, for a database that stops answering.
    query_timeout: timeoutMs,
    // PostgreSQL enforces these two, which release the locks of a server that stops answering.
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    // The class-progress statement is costly enough to be JIT-compiled, on every execution.
    options: '-c jit=off',
    types: createTypeParsers(),
  });
  // An unhandled 'error' event would end the process. The affected query rejects by itself.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));

  const dialect = new PostgresDialect({
    pool: { connect: () => acquireClient(pool), end: () => pool.end() },
  });
  return { db: new Kysely({ dialect }), pool };
}
