import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Overlay } from './Overlay';
import { SafeArea } from './SafeArea';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A centred card over the app, open while it is mounted. It stays above the keyboard. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  return (
    <Overlay label={title} onClose={onClose}>
      <View className="flex-1 bg-black/60">
        <SafeArea>
          <View className="flex-1 items-center justify-center p-4">
            <View
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
              className="absolute inset-0"
            />
            <View className="max-h-full w-full max-w-md rounded-3xl border border-line bg-bar">
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-6">
                <Text role="heading" aria-level={2} size="title" weight="bold">
                  {title}
                </Text>
                {children}
              </ScrollView>
            </View>
          </View>
        </SafeArea>
      </View>
    </Overlay>
  );
}
