import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner, useRunAction, type BannerProps } from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { usePlatform } from '../../platform/PlatformContext';
import { useReminderPreferences } from '../../hooks/session-hooks';
import type { ReminderStatus } from '../../reminders/reminder-scheduler';

type ReminderProblem = 'undetermined' | 'denied' | 'failed' | 'inexact';

export interface ReminderBannerProps {
  /** Hides the banner of a denied permission, which may be the user's choice. */
  isDenialHidden?: boolean;
}

const BANNERS: Record<ReminderProblem, BannerProps & { actionLabel: string }> = {
  undetermined: {
    tone: 'accent',
    icon: Bell,
    title: 'Get a reminder before each event',
    message: 'Reminders come from this phone, so they need no signal.',
    actionLabel: 'Allow notifications',
  },
  denied: {
    icon: BellOff,
    title: 'Notifications are turned off',
    message: "Reminders can't appear until you allow notifications in your phone's settings.",
    actionLabel: 'Open settings',
  },
  failed: {
    tone: 'error',
    message: "Some reminders couldn't be set.",
    actionLabel: 'Try again',
  },
  inexact: {
    icon: AlarmClock,
    title: 'Reminders may be late',
    message: 'Allow alarms and reminders for Day By Day to get them on the minute.',
    actionLabel: 'Allow alarms',
  },
};

function findProblem(status: ReminderStatus): ReminderProblem | null {
  if (status.permission === 'undetermined' || status.permission === 'denied') {
    return status.permission;
  }
  if (status.hasFailed) {
    return 'failed';
  }
  return status.canScheduleExactly ? null : 'inexact';
}

/** Names what keeps reminders from firing on time, with its remedy. Renders nothing otherwise. */
export function ReminderBanner({ isDenialHidden }: ReminderBannerProps): ReactElement | null {
  const { device, notifications } = usePlatform();
  const { reminders } = useAppServices();
  const { areRemindersEnabled } = useReminderPreferences();
  const problem = useStore(reminders.store, findProblem);
  const runAction = useRunAction();
  if (!areRemindersEnabled || !problem || (problem === 'denied' && isDenialHidden)) {
    return null;
  }
  const fixByProblem: Record<ReminderProblem, () => Promise<void>> = {
    undetermined: () => reminders.requestPermission(),
    denied: () => device.openAppSettings(),
    failed: () => reminders.reconcileReminders(),
    inexact: () => notifications.openExactAlarmSettings(),
  };
  const { actionLabel: label, ...banner } = BANNERS[problem];
  return <Banner {...banner} action={{ label, onPress: () => runAction(fixByProblem[problem]) }} />;
}
