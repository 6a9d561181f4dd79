import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const TIPS = ['phrase', 'without', 'from', 'has', 'after'] as const;

/** What can be typed besides words, by examples that can be tried. */
export function SearchTips({ onTry }: { onTry: (typed: string) => void }): ReactNode {
  const { t } = useTranslation('search', { keyPrefix: 'tips' });
  return (
    <View className="w-[20rem] max-w-full overflow-hidden rounded-3xl bg-bar">
      {TIPS.map((tip) => (
        <Touchable
          key={tip}
          onPress={() => onTry(t(`${tip}.typed`))}
          className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-4 px-4 py-1 hover:bg-ink/5"
        >
          <Text size="small" weight="medium" tone="accent-ink">
            {t(`${tip}.typed`)}
          </Text>
          <Text size="small" tone="muted" className="shrink">
            {t(`${tip}.finds`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
