import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '@/context/feedback';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsTopLayer } from './topLayer';

const SHOWN_MS = { info: 2500, error: 6000 };

/** Sits under the title bar, where neither the keyboard nor a sheet covers it. */
export function ToastView(): ReactNode {
  // An overlay covers everything outside it, so each has a toast view, and the topmost one draws.
  const onTop = useIsTopLayer();
  const toast = useFeedback((feedback) => (onTop ? feedback.toast : undefined));
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => useFeedback.setState({ toast: undefined }),
      SHOWN_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const failed = toast.tone === 'error';
  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ top: insets.top + 64 }}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2.5 rounded-2xl border border-line bg-raised px-4 py-3 shadow-lg"
      >
        <Icon
          icon={failed ? CircleAlert : CircleCheck}
          size={20}
          tone={failed ? 'danger-ink' : 'accent-ink'}
        />
        <Text className="max-w-md shrink">{toast.message}</Text>
      </View>
    </View>
  );
}
