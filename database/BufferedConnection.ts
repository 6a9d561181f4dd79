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

  /** Commits if the work and every write that it held succeed. One at a time. */
  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    this.hold('BEGIN', []);
    try {
      const result = await work();
      await Promise.all(this.sent);
      // A batch stops at its first failure, so the commit can travel with the last writes.
      this.hold('COMMIT', []);
      this.send();
      await Promise.all(this.sent);
      return result;
    } catch (error) {
      this.held = [];
      // There may be nothing to undo: no write was sent, or a full disk has rolled them back.
      await this.connection.query('ROLLBACK', []).catch(() => undefined);
      throw error;
    } finally {
      this.sent = [];
    }
  }

  close(): Promise<void> {
    return this.connection.close();
  }

  private send(): void {
    if (this.held.length === 0) return;
    const batch = this.connection.batch(this.held.splice(0));
    batch.catch(() => undefined); // `transaction` reports it.
    this.sent.push(batch);
  }
}
