import type { Transaction } from './sql';

/** A value that is made once and then belongs to the server for good, such as a signing key. */
export async function keepValue(tx: Transaction, name: string, initial: string): Promise<string> {
  await tx.run('INSERT INTO server_values (name, value) VALUES (?, ?) ON CONFLICT DO NOTHING', [
    name,
    initial,
  ]);
  const row = await tx.get<{ value: string }>('SELECT value FROM server_values WHERE name = ?', [
    name,
  ]);
  return row?.value ?? initial;
}
