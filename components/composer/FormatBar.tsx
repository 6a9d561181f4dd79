import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link-2';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useStableHandler } from '@/hooks/useStableHandler';
import type { Format } from '@/utils/composer/formatting';

const FORMATS: [Format, LucideIcon][] = [
  ['bold', Bold],
  ['italic', Italic],
  ['strike', Strikethrough],
  ['code', Code],
  ['link', Link],
  ['quote', TextQuote],
  ['bullets', List],
  ['numbers', ListOrdered],
];

interface FormatBarProps {
  onFormat: (format: Format) => void;
}

const Buttons = memo(function Buttons({ onFormat }: FormatBarProps): ReactNode {
  const { t } = useTranslation('timeline');
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('format.label')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mb-1"
    >
      {FORMATS.map(([format, icon]) => (
        <IconButton
          key={format}
          icon={icon}
          size={18}
          tone="muted"
          label={t(`format.${format}`)}
          onPress={() => onFormat(format)}
        />
      ))}
    </ScrollView>
  );
});

export function FormatBar({ onFormat }: FormatBarProps): ReactNode {
  // The handler is new with every key that is typed.
  const format = useStableHandler(onFormat);
  // Where the composer opens with the room, the messages are drawn first.
  const isDue = useDeferredValue(true, false);
  return isDue ? <Buttons onFormat={format} /> : <View className="-mb-1 h-11" />;
}
