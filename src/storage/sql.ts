export type SqlValue = string | number;

/** The part of expo-sqlite's database that we use. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export type OpenSql = (fileName: string) => Promise<SqlDatabase>;

/** Without this, SQLite leaves deleted text readable in the file. */
export const OVERWRITE_DELETED_TEXT = 'PRAGMA secure_delete = ON';
