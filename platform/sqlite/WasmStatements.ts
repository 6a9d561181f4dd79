import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import QuickLRU from 'quick-lru';
import type { SqlStatement, SqlValue } from './types';

/** Has SQLite copy a bound value, so that the scratch memory can be used again. */
const SQLITE_TRANSIENT = -1;
const MAX_UTF8_BYTES_A_UNIT = 3;

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

type Name =
  `bind_${'null' | 'int64' | 'double' | 'text' | 'blob'}` | 'step' | 'reset' | 'clear_bindings';
type ColumnName = `column_${'type' | 'double' | 'blob' | 'bytes'}`;
type CApi = Record<`sqlite3_${Name | ColumnName}`, (...args: (number | bigint)[]) => number>;

interface Prepared {
  statement: PreparedStatement;
  columns: string[];
}

/**
 * Runs cached statements by calling SQLite's C functions directly. The library's wrappers, which
 * check and convert every argument, took twice as long as SQLite itself over a first sync.
 */
export class WasmStatements {
  private readonly c: CApi;
  private scratch = { address: 0, size: 0 };
  private readonly prepared = new QuickLRU<string, Prepared>({
    maxSize: 200,
    onEviction: (_sql, { statement }) => statement.finalize(),
  });

  constructor(
    private readonly sqlite: Sqlite3Static,
    private readonly database: Database,
  ) {
    this.c = sqlite.wasm.exports as CApi;
  }

  execute({ sql, params }: SqlStatement): unknown[] {
    const { capi } = this.sqlite;
    const { statement, columns } = this.prepare(sql);
    const handle = Number(statement.pointer);
    const rows: unknown[] = [];
    try {
      params.forEach((value, index) => this.database.checkRc(this.bind(handle, index + 1, value)));
      let code: number;
      while ((code = this.c.sqlite3_step(handle)) === capi.SQLITE_ROW) {
        const row: Record<string, SqlValue> = {};
        columns.forEach((name, index) => (row[name] = this.column(handle, index)));
        rows.push(row);
      }
      if (code !== capi.SQLITE_DONE) this.database.checkRc(code);
      return rows;
    } finally {
      this.c.sqlite3_reset(handle);
      this.c.sqlite3_clear_bindings(handle);
    }
  }

  private prepare(sql: string): Prepared {
    const known = this.prepared.get(sql);
    if (known) return known;
    const statement = this.database.prepare(sql);
    const columns = statement.columnCount > 0 ? statement.getColumnNames() : [];
    this.prepared.set(sql, { statement, columns });
    return { statement, columns };
  }

  private bind(handle: number, index: number, value: SqlValue): number {
    const { c } = this;
    if (typeof value === 'string') {
      const room = this.reserve(value.length * MAX_UTF8_BYTES_A_UNIT);
      const { written } = encoder.encodeInto(value, room);
      return c.sqlite3_bind_text(handle, index, room.byteOffset, written, SQLITE_TRANSIENT);
    }
    if (value instanceof Uint8Array) {
      const room = this.reserve(value.length);
      room.set(value);
      return c.sqlite3_bind_blob(handle, index, room.byteOffset, value.length, SQLITE_TRANSIENT);
    }
    if (typeof value !== 'number') return c.sqlite3_bind_null(handle, index);
    return Number.isSafeInteger(value)
      ? c.sqlite3_bind_int64(handle, index, BigInt(value))
      : c.sqlite3_bind_double(handle, index, value);
  }

  private column(handle: number, index: number): SqlValue {
    const { c } = this;
    const { capi, wasm } = this.sqlite;
    const type = c.sqlite3_column_type(handle, index);
    if (type === capi.SQLITE_NULL) return null;
    if (type === capi.SQLITE_INTEGER || type === capi.SQLITE_FLOAT)
      return c.sqlite3_column_double(handle, index);
    const start = c.sqlite3_column_blob(handle, index);
    const end = start + c.sqlite3_column_bytes(handle, index);
    const bytes = wasm.heap8u().subarray(start, end);
    return type === capi.SQLITE_TEXT ? decoder.decode(bytes) : bytes.slice();
  }

  /** Never at address zero, which would bind NULL in place of an empty value. */
  private reserve(size: number): Uint8Array {
    const { wasm } = this.sqlite;
    if (size >= this.scratch.size) {
      const address = Number(wasm.alloc(2 * size + 1));
      wasm.dealloc(this.scratch.address);
      this.scratch = { address, size: 2 * size + 1 };
    }
    return wasm.heap8u().subarray(this.scratch.address, this.scratch.address + size);
  }
}
