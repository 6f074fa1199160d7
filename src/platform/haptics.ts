import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightTap() {
  // Not every device can vibrate, and nothing depends on it.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
