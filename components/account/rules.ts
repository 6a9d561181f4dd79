import { string } from 'yup';
import { i18n } from '@/locales/i18n';
import { normaliseEmail } from '@/protocol/email';

/** Also puts the address in its stored form. */
export const emailRule = string()
  .transform((typed: string) => normaliseEmail(typed) ?? typed)
  .defined()
  .test(
    'email',
    () => i18n.t('account:email.invalid'),
    (address) => normaliseEmail(address) !== undefined,
  );

export const passwordRule = string().required(() => i18n.t('auth:required.password'));

export const EMAIL_FIELD = { verbatim: true, inputMode: 'email', autoComplete: 'email' } as const;
