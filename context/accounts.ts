import { Accounts } from '@/services/accounts/Accounts';
import { deviceEnvironment } from '@/services/session/deviceEnvironment';

export function reportError(error: unknown): void {
  console.error(error);
}

export const accounts = new Accounts(deviceEnvironment(reportError));
