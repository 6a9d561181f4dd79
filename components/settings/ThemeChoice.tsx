import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { usePreferences } from '@/context/preferences';

const THEMES = [
  { value: 'dark', icon: Moon },
  { value: 'light', icon: Sun },
  { value: 'system', icon: SunMoon },
] as const;

export function ThemeChoice(): ReactNode {
  const { t } = useTranslation('settings');
  const chosen = usePreferences((preferences) => preferences.theme);
  return (
    <ChoiceGroup
      title={t('theme.title')}
      choices={THEMES.map((theme) => ({ ...theme, title: t(`theme.${theme.value}`) }))}
      value={chosen}
      onChange={(theme) => usePreferences.setState({ theme })}
    />
  );
}
