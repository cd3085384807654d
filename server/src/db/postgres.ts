import { randomUUID } from 'node:crypto';
import { Kysely, PostgresDialect, sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { MAX_PREPARED_STATEMENTS, type Engine } from './engine';
import { ConnectionLost } from './errors';
import type { Notice } from './notices';
import { listenOnChannel } from './postgres-listener';
import type { Tables } from './tables';

const CHANNEL = 'nature_guide';
const WRITER_LOCK = 7_261_004;
// NOTIFY carries under 8,000 bytes, and a notice takes at most 190.
const NOTICES_PER_MESSAGE = 40;

function connectionOptions(connectionString: string): pg.ClientConfig {
  const types = new pg.TypeOverrides();
  // Times, counts and sequences are bigints that fit a number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return {
    connectionString,
    types,
    application_name: 'nature-guide',
    keepAlive: true,
    connectionTimeoutMillis: 5_000,
    query_timeout: 30_000,
    // A server that freezes in mid-transaction must not keep the writer's lock from the others.
    idle_in_transaction_session_timeout: 30_000,
  };
}

/** Prepares each statement once per connection, and drops a connection that has failed. */
function forKysely(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameFor = (text: string): string | undefined => {
    if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  };
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect().catch((cause: unknown) => {
        throw new ConnectionLost(cause);
      });
      let lost: ConnectionLost | undefined;
      const query = async (text: string, values: unknown[]): Promise<pg.QueryResult> => {
        if (lost) throw lost;
        try {
          return await client.query({
            text,
            values,
            name: values.length ? nameFor(text) : undefined,
          });
        } catch (error) {
          if (error instanceof pg.DatabaseError && error.severity !== 'FATAL') throw error;
          throw (lost = new ConnectionLost(error));
        }
      };
      return { query, release: () => client.release(lost) } as unknown as PostgresPoolClient;
    },
  };
}

export function openPostgres(databaseUrl: string): Engine {
  const options = connectionOptions(databaseUrl);
  const pool = new pg.Pool(options);
  // A broken connection fails the query that next uses it. Unheard, it would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const origin = randomUUID();

  return {
    name: 'postgres',
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool: forKysely(pool) }) }),
    beginWriting: `begin isolation level read committed; select pg_advisory_xact_lock(${WRITER_LOCK})`,

    async relay(tx, notices) {
      for (let start = 0; start < notices.length; start += NOTICES_PER_MESSAGE) {
        const message = { origin, notices: notices.slice(start, start + NOTICES_PER_MESSAGE) };
        await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(message)})`.execute(tx);
      }
    },

    listen: (hear) =>
      listenOnChannel(options, CHANNEL, {
        onMessage(payload) {
          const message = JSON.parse(payload) as { origin: string; notices: Notice[] };
          if (message.origin !== origin) message.notices.forEach(hear);
        },
        onReturn: () => hear({ kind: 'resync' }),
      }),
  };
}
