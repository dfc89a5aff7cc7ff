import pLimit from 'p-limit';
import { HOUR_MS, type Clock } from '../time/clock';
import type { DeleteSql, OpenSql, SqlDatabase } from './sql';

export const CACHE_FILE = 'cache.db';
const MAX_BYTES = 12_000_000;
const MAX_AGE_MS = 30 * 24 * HOUR_MS;

// `written` counts all bytes ever stored up to a row, so the oldest can go without summing sizes.
const CREATE_TABLE = `CREATE TABLE IF NOT EXISTS entries
  (written INTEGER PRIMARY KEY, key TEXT UNIQUE, savedAt INTEGER, json TEXT)`;
const BYTES_WRITTEN = '(SELECT coalesce(max(written), 0) FROM entries)';

interface Parts {
  openSql: OpenSql;
  deleteSql: DeleteSql;
  clock: Clock;
}

/** Values by key in a file of bounded size. A cache that cannot be read or written is empty. */
export class DiskCache {
  private sql?: SqlDatabase;
  private readonly inTurn = pLimit(1);

  constructor(private readonly parts: Parts) {}

  async get<T>(key: string): Promise<T | undefined> {
    return this.use(async (sql) => {
      const [row] = await sql.getAllAsync<{ json: string }>(
        'SELECT json FROM entries WHERE key = ? AND savedAt > ?',
        [key, this.parts.clock.now() - MAX_AGE_MS],
      );
      return row && (JSON.parse(row.json) as T);
    }).catch(() => undefined);
  }

  /** Stores nothing once `signal` has aborted, so a late answer cannot outlive `clear`. */
  async set(key: string, value: unknown, signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    await this.use(async (sql) => {
      await sql.execAsync(CREATE_TABLE);
      await sql.runAsync(
        `REPLACE INTO entries VALUES (${BYTES_WRITTEN} + octet_length(?1 || ?3), ?1, ?2, ?3)`,
        [key, this.parts.clock.now(), JSON.stringify(value)],
      );
      await sql.runAsync(`DELETE FROM entries WHERE written < ${BYTES_WRITTEN} - ?`, [MAX_BYTES]);
    }).catch(() => undefined);
  }

  /** The stored value, or else what `load` gives. Null is a value too: it remembers a miss. */
  async remember<T>(key: string, signal: AbortSignal, load: () => Promise<T>): Promise<T> {
    const stored = await this.get<T>(key);
    if (stored !== undefined) return stored;
    const value = await load();
    await this.set(key, value, signal);
    return value;
  }

  /** Deletes the file, which works on a damaged one and on a full disk too. */
  clear(): Promise<void> {
    return this.use(async (sql) => {
      this.sql = undefined;
      await sql.closeAsync();
      await this.parts.deleteSql(CACHE_FILE);
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.sql?.closeAsync());
  }

  private use<T>(work: (sql: SqlDatabase) => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      this.sql ??= await this.parts.openSql(CACHE_FILE);
      return work(this.sql);
    });
  }
}
