import type { Reader } from '@/database/Database';

/** The bytes that messages, keys and the search index take on the device. */
export async function databaseSize(reader: Reader): Promise<number> {
  const row = await reader.get<{ bytes: number }>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count(), pragma_page_size()',
  );
  return row?.bytes ?? 0;
}
