import type { SystemNotifications } from './types';

export declare const notifications: SystemNotifications;
