import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link-2';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import TextQuote from 'lucide-react-native/icons/text-quote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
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

export function FormatBar({ onFormat }: { onFormat: (format: Format) => void }): ReactNode {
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
}
