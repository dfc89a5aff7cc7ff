import { hash, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { Services } from '../../src/services';
import type { OpenSql, SqlValue } from '../../src/storage/sql';

/** Real SQLite, in files in `folder` or else in memory. */
export function nodeSql(folder?: string): OpenSql {
  return async (fileName) => {
    const database = new DatabaseSync(folder ? path.join(folder, fileName) : ':memory:');
    return {
      execAsync: async (sql) => database.exec(sql),
      runAsync: async (sql, values) => database.prepare(sql).run(...values),
      getAllAsync: async <Row>(sql: string, values: SqlValue[]) =>
        database.prepare(sql).all(...values) as Row[],
      closeAsync: async () => database.close(),
    };
  };
}

/** The services that Node has of its own. */
export function nodeServices(folder?: string) {
  return {
    openSql: nodeSql(folder),
    deleteSql: async (fileName) => (folder ? rmSync(path.join(folder, fileName)) : undefined),
    newId: () => randomUUID(),
    sha256: async (text) => hash('sha256', text),
    languageTags: () => ['en'],
    publisherContact: process.env.EXPO_PUBLIC_WIKIPEDIA_CONTACT,
  } satisfies Partial<Services>;
}
