import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';
import type { PlatformServices } from '../platform/platform-services';
import type { PermissionStatus, ScheduledNotification } from '../platform/schedule-services';
import type { Session, SessionState } from '../session/session';
import { getReminderPreferences, type SettingsStore } from '../session/settings-store';
import type { UserData } from '../session/user-data';
import type { Clock } from '../timing/clock';
import { coalesceRuns } from '../timing/coalesce-runs';
import type { AppStateSource } from '../sync/sync-engine';
import { listExpectedNotifications } from './expected-notifications';

/** Keeps the work out of the frames that show a launch or an edit. */
export const RECONCILE_DELAY_MS = 750;

export interface ReminderStatus {
  /** Null until the system has been asked. */
  permission: PermissionStatus | null;
  canScheduleExactly: boolean;
  hasFailed: boolean;
}

interface ReminderDependencies {
  platform: Pick<PlatformServices, 'device' | 'notifications'>;
  session: Session;
  settings: SettingsStore;
  appState: AppStateSource;
  clock: Clock;
}

/** Keeps the system's pending notifications equal to `listExpectedNotifications`. */
export class ReminderScheduler {
  readonly store = createStore<ReminderStatus>(() => ({
    permission: null,
    canScheduleExactly: true,
    hasFailed: false,
  }));

  /** Never rejects; a failure sets `hasFailed`. */
  readonly reconcileReminders = coalesceRuns(() =>
    this.runReconciliation().then(
      () => this.store.setState({ hasFailed: false }),
      () => this.store.setState({ hasFailed: true }),
    ),
  );

  private readonly dependencies: ReminderDependencies;
  private userData: UserData | null = null;
  private hasUserSignedOut = false;
  private cancelTimer?: () => void;
  private unsubscribeFromTrips?: () => void;

  constructor(dependencies: ReminderDependencies) {
    this.dependencies = dependencies;
  }

  /** Returns a function that stops observing. Pending notifications stay scheduled. */
  startScheduling(): () => void {
    const { session, settings, appState } = this.dependencies;
    const unsubscribeFromSession = session.store.subscribe((state) => this.observeSession(state));
    const unsubscribeFromSettings = settings.subscribe(() => this.scheduleReconciliation());
    // Also on leaving the foreground, where the timer of a last edit would not fire.
    const appStateSubscription = appState.addEventListener('change', this.reconcileReminders);
    this.observeSession(session.store.getState());
    return () => {
      unsubscribeFromSession();
      unsubscribeFromSettings();
      appStateSubscription.remove();
      this.unsubscribeFromTrips?.();
      this.cancelTimer?.();
      this.cancelTimer = undefined;
    };
  }

  async requestPermission(): Promise<void> {
    await this.dependencies.platform.notifications.requestPermission();
    await this.reconcileReminders();
  }

  private observeSession(state: SessionState): void {
    // A launch after an expired session is also `signedOut`, but has had no user before it.
    this.hasUserSignedOut =
      this.userData !== null && state.status === 'signedOut' && !state.isExpired;
    this.userData = state.status === 'signedIn' ? state.userData : null;
    this.unsubscribeFromTrips?.();
    this.unsubscribeFromTrips = this.userData?.trips.store.subscribe((trips, previousTrips) => {
      if (trips.summaries !== previousTrips.summaries) {
        this.scheduleReconciliation();
      }
    });
    if (this.hasUserSignedOut) {
      this.reconcileReminders();
    } else {
      this.scheduleReconciliation();
    }
  }

  /** A running timer is kept, so that a stream of changes cannot postpone the work. */
  private scheduleReconciliation(): void {
    this.cancelTimer ??= this.dependencies.clock.startTimer(() => {
      this.cancelTimer = undefined;
      this.reconcileReminders();
    }, RECONCILE_DELAY_MS);
  }

  private async runReconciliation(): Promise<void> {
    const { userData } = this;
    const { platform, settings, clock } = this.dependencies;
    if (!userData && !this.hasUserSignedOut) {
      return;
    }
    const [permission, canScheduleExactly] = await Promise.all([
      platform.notifications.getPermission(),
      platform.notifications.canScheduleExactly(),
    ]);
    this.store.setState({ permission, canScheduleExactly });

    const preferences = userData && getReminderPreferences(settings.getState(), userData.userId);
    const expected =
      userData && preferences?.areRemindersEnabled
        ? await listExpectedNotifications(userData, {
            now: clock.getTime(),
            defaultOffsetMin: preferences.defaultReminderOffsetMin,
            regionalSettings: platform.device.getRegionalSettings(),
            isExact: canScheduleExactly,
          })
        : [];
    await this.replaceNotifications(expected);
  }

  /** An inexact alarm can be overdue and still pending, so only future ones are touched. */
  private async replaceNotifications(expected: ScheduledNotification[]): Promise<void> {
    const { platform, clock } = this.dependencies;
    const { notifications } = platform;
    const isFuture = ({ fireAt }: ScheduledNotification): boolean => fireAt > clock.getTime();
    const pending = await notifications.listScheduledNotifications();
    const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
    const expectedIds = new Set(expected.map(({ id }) => id));
    const obsolete = pending.filter(({ id }) => !expectedIds.has(id));
    const changed = expected.filter((entry) => !dequal(entry, pendingById.get(entry.id)));

    // Cancelling comes first, to stay within the system's limit.
    await Promise.all(
      obsolete.filter(isFuture).map(({ id }) => notifications.cancelNotification(id)),
    );
    this.promptAfterOwnEdit(changed);
    await Promise.all(
      changed.filter(isFuture).map((entry) => notifications.scheduleNotification(entry)),
    );
  }

  /** The system prompts only once, so it waits until an edit by the user has set a reminder. */
  private promptAfterOwnEdit(changed: ScheduledNotification[]): void {
    const editedTripId = this.userData?.trips.store.getState().lastChange?.tripId;
    if (
      this.store.getState().permission === 'undetermined' &&
      this.dependencies.appState.currentState === 'active' &&
      changed.some(({ tripId }) => tripId === editedTripId)
    ) {
      this.requestPermission().catch(() => this.store.setState({ hasFailed: true }));
    }
  }
}
