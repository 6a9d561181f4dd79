import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import { i18n } from '@/locales/i18n';

dayjs.extend(localizedFormat);

function daysBetween(timestamp: number, now: number): number {
  return dayjs(now).startOf('day').diff(dayjs(timestamp).startOf('day'), 'day');
}

/** "3:04 PM" */
export function formatTime(timestamp: number): string {
  return dayjs(timestamp).format('LT');
}

/** "Today", "Yesterday", "Monday" or "March 4, 2026" */
export function formatDay(timestamp: number, now = Date.now()): string {
  const days = daysBetween(timestamp, now);
  if (days === 0) return i18n.t('today');
  if (days === 1) return i18n.t('yesterday');
  return dayjs(timestamp).format(days > 0 && days < 7 ? 'dddd' : 'LL');
}

/** As short as a list row needs: "3:04 PM", "Mon", "Mar 4" or "3/4/2025" */
export function formatRecency(timestamp: number, now = Date.now()): string {
  const days = daysBetween(timestamp, now);
  if (days <= 0) return formatTime(timestamp);
  const date = dayjs(timestamp);
  if (days < 7) return date.format('ddd');
  return date.format(date.isSame(now, 'year') ? i18n.t('language:shortDate') : 'l');
}
