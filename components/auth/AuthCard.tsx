import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface AuthCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthCard({ icon, title, message, children }: AuthCardProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="bg-page"
      contentContainerClassName="grow items-center justify-center p-4"
    >
      <View className="w-full max-w-md gap-4 rounded-3xl bg-bar p-6">
        <View className="items-center gap-1 pb-1">
          <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-accent">
            <Icon icon={icon} size={30} tone="on-accent" />
          </View>
          <Text role="heading" size="display" weight="bold" className="max-w-full text-center">
            {title}
          </Text>
          <Text tone="muted" className="max-w-full text-center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </ScrollView>
  );
}
