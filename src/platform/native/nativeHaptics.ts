import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

const FEEDBACK_TYPES = {
  normal: 'impactMedium',
  strong: 'notificationSuccess',
} as const;

export const nativeHaptics: Haptics = {
  // Without ignoreAndroidSystemSettings, a silenced Android phone gives no feedback.
  playPulse: strength =>
    trigger(FEEDBACK_TYPES[strength], {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    }),
};
