import { i18n } from '@/locales/i18n';
import { MatrixError } from '@/protocol/MatrixError';
import { ConnectionError } from '@/services/http/errors';
import { describeMediaError } from './describeMediaError';

/** One sentence for the user. A server's refusal is given in its own words. */
export function describeError(error: unknown): string {
  const aboutMedia = describeMediaError(error);
  if (aboutMedia) return aboutMedia;
  if (error instanceof ConnectionError) return i18n.t('errors.unreachable');
  if (!(error instanceof MatrixError)) return i18n.t('errors.unknown');
  if (error.status === 429) return i18n.t('errors.rateLimited');
  if (error.status >= 500) return i18n.t('errors.server');
  if (error.errcode === 'M_GUEST_ACCESS_FORBIDDEN') return i18n.t('errors.guest');
  return error.message || i18n.t('errors.unknown');
}
