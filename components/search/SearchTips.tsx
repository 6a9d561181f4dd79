import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

const TIPS = ['phrase', 'without', 'from', 'has', 'after'] as const;

/** What can be typed besides words, by example. */
export function SearchTips(): ReactNode {
  const { t } = useTranslation('search', { keyPrefix: 'tips' });
  return (
    <View role="list" className="w-[20rem] max-w-full gap-2 rounded-3xl bg-bar p-4">
      {TIPS.map((tip) => (
        <View key={tip} role="listitem" className="flex-row flex-wrap justify-between gap-x-4">
          <Text size="small" weight="medium" tone="accent-ink">
            {t(`${tip}.typed`)}
          </Text>
          <Text size="small" tone="muted" className="shrink">
            {t(`${tip}.finds`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
