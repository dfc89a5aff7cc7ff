import pLimit, { type LimitFunction } from 'p-limit';
import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  RXDB_VERSION,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import type { SqlDatabase, SqlValue } from './sql';

type Changes<T> = EventBulk<RxStorageChangeEvent<T>, RxStorageDefaultCheckpoint>;

/**
 * RxDB on SQLite: one table a collection and schema version, one JSON row a document.
 * RxDB's own free SQLite storage stops working after 500 operations.
 */
export function sqliteStorage(sql: SqlDatabase): RxStorage<object, object> {
  const inTurn = pLimit(1);
  return {
    name: 'sqlite-json',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(params) {
      const table = `"${params.collectionName}-${params.schema.version}"`;
      await inTurn(() =>
        sql.execAsync(
          `CREATE TABLE IF NOT EXISTS ${table}
           (id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, json TEXT NOT NULL)`,
        ),
      );
      return new SqliteTable(sql, table, inTurn, params);
    },
  };
}

class SqliteTable<T> implements RxStorageInstance<T, object, object> {
  readonly internals = {};
  readonly options = {};
  readonly databaseName;
  readonly collectionName;
  readonly schema;
  private readonly changes = new Subject<Changes<T>>();

  constructor(
    private readonly sql: SqlDatabase,
    private readonly table: string,
    private readonly inTurn: LimitFunction,
    params: RxStorageInstanceCreationParams<T, object>,
  ) {
    this.databaseName = params.databaseName;
    this.collectionName = params.collectionName;
    this.schema = params.schema;
  }

  bulkWrite(writes: BulkWriteRow<T>[], context: string) {
    const primaryKey = getPrimaryFieldOfPrimaryKey(this.schema.primaryKey);
    const idOf = (document: RxDocumentData<T>) => String(document[primaryKey]);

    return this.inTurn(async () => {
      const stored = await this.selectByIds(writes.map(({ document }) => idOf(document)));
      const storedById = new Map(stored.map((document) => [idOf(document), document]));
      const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } =
        categorizeBulkWriteRows(this, primaryKey as never, storedById, writes, context);
      if (!newestRow) return { error: errors };

      const rows = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) => [
        idOf(document),
        Number(document._deleted),
        JSON.stringify(document),
      ]);
      // One statement is one transaction: a killed process leaves all of it or none.
      await this.sql.runAsync(
        `REPLACE INTO ${this.table} VALUES ${rows.map(() => '(?, ?, ?)').join()}`,
        rows.flat(),
      );
      const checkpoint = { id: idOf(newestRow.document), lwt: newestRow.document._meta.lwt };
      this.changes.next({ ...eventBulk, checkpoint });
      return { error: errors };
    });
  }

  async findDocumentsById(ids: string[], withDeleted: boolean) {
    const documents = await this.inTurn(() => this.selectByIds(ids));
    return documents.filter((document) => withDeleted || !document._deleted);
  }

  // No collection holds more than a few hundred documents, so queries need no SQL index.
  async query({ query }: PreparedQuery<T>) {
    const all = await this.inTurn(() => this.select('TRUE', []));
    const documents = all
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query))
      .slice(query.skip, query.skip + (query.limit ?? Infinity));
    return { documents };
  }

  async count(query: PreparedQuery<T>) {
    const { documents } = await this.query(query);
    return { count: documents.length, mode: 'fast' as const };
  }

  async cleanup(minimumDeletedTime: number) {
    await this.inTurn(() =>
      this.sql.runAsync(`DELETE FROM ${this.table} WHERE deleted AND json ->> '$._meta.lwt' < ?`, [
        now() - minimumDeletedTime,
      ]),
    );
    return true;
  }

  changeStream() {
    return this.changes.asObservable();
  }

  getAttachmentData(): never {
    throw new Error('This storage holds no attachments');
  }

  async remove() {
    await this.inTurn(() => this.sql.execAsync(`DROP TABLE IF EXISTS ${this.table}`));
    await this.close();
  }

  close() {
    return this.inTurn(() => this.changes.complete());
  }

  private selectByIds(ids: string[]) {
    return this.select(`id IN (${ids.map(() => '?').join()})`, ids);
  }

  private async select(condition: string, values: SqlValue[]) {
    const rows = await this.sql.getAllAsync<{ json: string }>(
      `SELECT json FROM ${this.table} WHERE ${condition}`,
      values,
    );
    return rows.map(({ json }) => JSON.parse(json) as RxDocumentData<T>);
  }
}
