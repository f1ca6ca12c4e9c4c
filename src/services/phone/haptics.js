import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function confirmByTouch() {
  // Android's other effects use the vibrator, which needs a permission.
  const effect =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync();
  // A phone that cannot give it has recorded the tick all the same.
  effect.catch(() => {});
}
