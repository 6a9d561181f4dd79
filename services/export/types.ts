import type { RoomEvent } from '@/services/events/types';

export interface ExportedRoom {
  roomId: string;
  name: string;
  topic?: string;
  exportedBy: string;
  exportedAt: number;
  /** The file starts at an upgrade, and what came before is missing. */
  lacksEarlierRoom: boolean;
}

/** Writes one file from start to end, so it serves one export only. */
export interface ExportFormat {
  extension: string;
  mimetype: string;
  head(room: ExportedRoom): string;
  event(event: RoomEvent, senderName: string, relations: RoomEvent[]): string;
  foot(): string;
}

export type ExportProgress =
  { phase: 'fetching'; sinceTs?: number } | { phase: 'writing'; events: number; total: number };
