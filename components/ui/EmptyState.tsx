import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** For empty, offline and error states alike. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      // With no button to reach, a keyboard could not scroll it.
      tabIndex={children ? undefined : 0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-1 p-6"
    >
      <View className="mb-3 h-20 w-20 items-center justify-center rounded-full bg-accent/15">
        <Icon icon={icon} size={36} />
      </View>
      <Text
        role="heading"
        aria-level={2}
        size="title"
        weight="bold"
        className="max-w-full text-center"
      >
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" className="w-full max-w-sm text-center">
          {message}
        </Text>
      )}
      {children && (
        <View className="mt-4 max-w-full flex-row flex-wrap justify-center gap-3">{children}</View>
      )}
    </ScrollView>
  );
}
