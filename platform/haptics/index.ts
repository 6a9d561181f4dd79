import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

/** The light tap that answers an action. A browser's vibration is too coarse for it. */
export function lightHaptic(): void {
  if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
}
