import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../device-services';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: HapticsService = {
  triggerFeedback: (kind) => trigger(FEEDBACK_TYPES[kind]),
};
