/** `unasked` can still be asked for; `denied` can be changed only in the system's settings. */
export type NotificationPermission = 'granted' | 'unasked' | 'denied';

/** Where a tap leads. */
export interface NotificationTarget {
  userId: string;
  roomId: string;
  eventId?: string;
}

export interface SystemNotification {
  /** Replaces the one showing under the same ID. */
  id: string;
  title: string;
  body: string;
  hasSound: boolean;
  target: NotificationTarget;
}

export interface SystemNotifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Absent where an app cannot open them, as in a browser. */
  openSettings?(): Promise<void>;
  /** Does nothing without permission. */
  show(notification: SystemNotification): Promise<void>;
  dismiss(id: string): Promise<void>;
  onTap(listener: (target: NotificationTarget) => void): () => void;
}
