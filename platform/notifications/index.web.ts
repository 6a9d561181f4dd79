import { Emitter } from '@/utils/Emitter';
import type { NotificationTarget, SystemNotifications } from './types';

const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'denied' } as const;
const taps = new Emitter<NotificationTarget>();
const shown = new Map<string, Notification>();

const permission = (): NotificationPermission =>
  'Notification' in window ? Notification.permission : 'denied';

/** Chrome on Android notifies only through the service worker, which passes taps back. */
async function worker(): Promise<ServiceWorkerRegistration | undefined> {
  return navigator.serviceWorker?.getRegistration();
}

navigator.serviceWorker?.addEventListener(
  'message',
  ({ data }: MessageEvent<{ tapped?: NotificationTarget }>) =>
    data.tapped && taps.emit(data.tapped),
);

export const notifications: SystemNotifications = {
  permission: async () => PERMISSIONS[permission()],
  requestPermission: async () => void (await Notification.requestPermission()),

  async show({ id, title, body, hasSound, target }) {
    if (permission() !== 'granted') return;
    const icon = `${process.env.EXPO_BASE_URL}/icons/192.png`;
    const options = { body, icon, tag: id, renotify: hasSound, silent: !hasSound, data: target };
    const registration = await worker();
    if (registration?.active) return registration.showNotification(title, options);
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      taps.emit(target);
    };
    shown.set(id, notification);
  },

  async dismiss(id) {
    shown.get(id)?.close();
    shown.delete(id);
    for (const each of (await (await worker())?.getNotifications({ tag: id })) ?? []) each.close();
  },

  onTap: taps.subscribe,
};
