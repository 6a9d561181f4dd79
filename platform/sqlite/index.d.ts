import type { Sqlite } from './types';

export declare const sqlite: Sqlite;
