import type { SqlConnection, SqlResult, SqlStatement, SqlValue } from '@/platform/sqlite/types';

/** Holds back writes until something reads, so that they cross to SQLite's thread together. */
export class BufferedConnection {
  private held: SqlStatement[] = [];
  private sent: Promise<void>[] = [];

  constructor(private readonly connection: SqlConnection) {}

  hold(sql: string, params: SqlValue[]): void {
    this.held.push({ sql, params });
  }

  query(sql: string, params: SqlValue[]): Promise<SqlResult> {
    this.send();
    return this.connection.query(sql, params);
  }

  /** Rejects if any write held since the last call has failed. */
  async flush(): Promise<void> {
    this.send();
    await Promise.all(this.sent.splice(0));
  }

  discard(): void {
    this.held = [];
    this.sent = [];
  }

  close(): Promise<void> {
    return this.connection.close();
  }

  private send(): void {
    if (this.held.length === 0) return;
    const batch = this.connection.batch(this.held.splice(0));
    batch.catch(() => undefined); // `flush` reports it.
    this.sent.push(batch);
  }
}
