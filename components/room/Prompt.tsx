import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** Says why the user cannot write here, above the buttons for what they can do. */
export function Prompt({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-5 gap-y-3">
      <Text tone="muted" className="shrink text-center">
        {message}
      </Text>
      {children && (
        <View className="max-w-full flex-row flex-wrap justify-center gap-3">{children}</View>
      )}
    </View>
  );
}
