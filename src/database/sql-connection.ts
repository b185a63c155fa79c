export type SqlParameter = string | number | null;

/** One open SQLite file. */
export interface SqlConnection {
  query<Result>(sql: string, parameters: SqlParameter[]): Promise<Result[]>;
  close(): Promise<void>;
}
