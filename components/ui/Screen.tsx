import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface ScreenProps extends TitleBarProps {
  /** Puts the content in a padded, scrolling column of readable width, as forms and settings want. */
  scroll?: boolean;
  /** The same column, for content that does its own scrolling. */
  column?: boolean;
  children: ReactNode;
}

/** A title bar above a page. The app's frame keeps it clear of notches and the keyboard. */
export function Screen({ scroll, column, children, ...titleBar }: ScreenProps): ReactNode {
  return (
    <View className="flex-1 bg-page">
      <TitleBar {...titleBar} />
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          <View className="w-full max-w-2xl grow gap-6 self-center p-4 pb-8">{children}</View>
        </ScrollView>
      ) : column ? (
        <View className="w-full max-w-2xl flex-1 self-center">{children}</View>
      ) : (
        children
      )}
    </View>
  );
}
