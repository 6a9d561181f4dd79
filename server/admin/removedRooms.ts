import { forbidden } from '@/protocol/MatrixError';
import type { Sql } from '@/server/storage/sql';

export async function refuseIfRemoved(sql: Sql, roomId: string): Promise<void> {
  if (await sql.get('SELECT 1 FROM removed_rooms WHERE room_id = ?', [roomId])) {
    throw forbidden("This room was removed by the server's operator.");
  }
}
