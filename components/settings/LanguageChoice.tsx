import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { chooseLanguage } from '@/context/language';
import { usePreferences } from '@/context/preferences';
import { useAction } from '@/hooks/useAction';
import { LANGUAGE_CODES, LANGUAGES, type Language } from '@/locales/languages';

export function LanguageChoice(): ReactNode {
  const { t } = useTranslation('language');
  const chosen = usePreferences((preferences) => preferences.language);
  const choose = useAction((value: Language | 'system') =>
    chooseLanguage(value === 'system' ? undefined : value),
  );
  return (
    <ChoiceGroup
      title={t('title')}
      footer={t('note')}
      choices={[
        { value: 'system', title: t('system') },
        ...LANGUAGE_CODES.map((value) => ({ value, title: LANGUAGES[value].name })),
      ]}
      value={chosen ?? 'system'}
      onChange={choose.run}
    />
  );
}
