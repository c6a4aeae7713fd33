import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../types';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
};

export const haptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
