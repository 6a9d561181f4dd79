import type { EntityTarget, ObjectLiteral, Repository } from 'typeorm';

/** An array fills one `IN (?)`, whatever its length. */
export type SqlParam = string | number | null | undefined | readonly (string | number)[];

/** Reads, in portable SQL with `?` placeholders. Statements are prepared once per text. */
export interface Sql {
  all<Row>(sql: string, params?: readonly SqlParam[]): Promise<Row[]>;
  get<Row>(sql: string, params?: readonly SqlParam[]): Promise<Row | undefined>;
  repository<Entity extends ObjectLiteral>(entity: EntityTarget<Entity>): Repository<Entity>;
}

/** A connection that may write. */
export interface WritableSql extends Sql {
  /** Resolves to the number of rows changed. */
  run(sql: string, params?: readonly SqlParam[]): Promise<number>;
}

/** What one write job works with. If the job throws, all that it did is undone. */
export interface Transaction extends WritableSql {
  /** Takes the next `count` stream positions, and resolves to the last of them. */
  nextPosition(count?: number): Promise<number>;
  /** Runs once the job's changes are durable, before `write` resolves. */
  afterCommit(hook: () => void): void;
}
