import { describeError } from '@/hooks/describeError';
import { i18n } from '@/locales/i18n';
import { SignInError } from '@/services/accounts/SignInError';

export function describeAccountError(error: unknown): string {
  return error instanceof SignInError
    ? i18n.t(`auth:errors.${error.reason}`, { detail: error.message })
    : describeError(error);
}
