import type { Notice } from './notices';
import type { Db } from './tables';

export type EngineName = 'sqlite' | 'postgres';

export interface Listener {
  isConnected(): boolean;
  stop(): Promise<void>;
}

/** All that differs between SQLite and PostgreSQL at run time. */
export interface Engine {
  name: EngineName;
  db: Db;
  /** SQL that opens a transaction and waits until it is the only writer, across all processes. */
  beginWriting: string;
  /** Passes notices to the other processes, if and when the transaction commits. */
  relay(tx: Db, notices: Notice[]): Promise<void>;
  /** Hears the notices of other processes. */
  listen(hear: (notice: Notice) => void): Promise<Listener>;
}

/** The queries have far fewer shapes than this. It only bounds the caches of prepared statements. */
export const MAX_PREPARED_STATEMENTS = 500;
