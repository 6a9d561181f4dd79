import * as Clipboard from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, ScrollView, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { codeColorOf } from '@/utils/richText/codeColors';
import type { CodeToken } from '@/utils/richText/highlight';
import { MONOSPACE } from './appearance';

const COPIED_FOR_MS = 1500;

function useHighlighted(code: string, language: string | undefined): CodeToken[] {
  const [result, setResult] = useState<{ code: string; tokens: CodeToken[] }>();
  useEffect(() => {
    if (!language) return;
    import('@/utils/richText/highlight')
      .then(({ highlight }) => setResult({ code, tokens: highlight(code, language) }))
      // Without the grammars, as when offline, the code stays readable in one colour.
      .catch(() => undefined);
  }, [code, language]);
  return result?.code === code ? result.tokens : [{ text: code }];
}

export function CodeBlock({ code, language }: { code: string; language?: string }): ReactNode {
  const { t } = useTranslation(['timeline', 'common']);
  const tokens = useHighlighted(code, language);
  const [isCopied, setCopied] = useState(false);
  const copy = useAction(async () => setCopied(await Clipboard.setStringAsync(code)));

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setCopied(false), COPIED_FOR_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <View className="my-1 flex-row items-start overflow-hidden rounded-xl bg-code">
      <ScrollView horizontal tabIndex={0} className="shrink" contentContainerClassName="py-3 pl-3">
        <Text size="small" tone="on-code" style={MONOSPACE} className="web:whitespace-pre">
          {tokens.map(({ text, scope }, index) => (
            <NativeText key={index} style={{ color: codeColorOf(scope) }}>
              {text}
            </NativeText>
          ))}
        </Text>
      </ScrollView>
      <IconButton
        icon={isCopied ? Check : Copy}
        label={isCopied ? t('common:copied') : t('richText.copyCode')}
        tone={isCopied ? 'accent' : 'on-code'}
        size={18}
        onPress={() => copy.run()}
      />
    </View>
  );
}
