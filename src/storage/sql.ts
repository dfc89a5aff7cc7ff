export type SqlValue = string | number;

/** The part of expo-sqlite's database that we use. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export type OpenSql = (fileName: string) => Promise<SqlDatabase>;

/** Deletes a database that exists and is closed. */
export type DeleteSql = (fileName: string) => Promise<void>;
