import { OWNER } from '@daybyday/core/test/build-trip';
import { createId } from '@daybyday/core';
import { act, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

const TARGET = { tripId: createId(), eventId: createId() };
const trip = { id: TARGET.tripId, events: [{ id: TARGET.eventId, startTime: '15:00' }] };

async function renderSettings(notificationState = {}) {
  const platform = createFakePlatform();
  Object.assign(platform.notifications, notificationState);
  const app = await renderScreen('Settings', { trip, platform });
  await act(app.services.reminders.reconcileReminders);
  return app;
}

describe('a tap on a reminder', () => {
  it('opens the event', async () => {
    const { platform, navigation } = await renderScreen('Trips', { trip });

    await act(async () => platform.notifications.tapNotification(TARGET));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'EventDetail', params: TARGET });
  });

  it('hides an open sheet of the screen that it covers', async () => {
    const { platform } = await renderScreen('Budget', { trip });
    await pressControl('Set a limit');

    await act(async () => platform.notifications.tapNotification(TARGET));

    expect(screen.queryByText('Budget limit', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the event when it launches the app', async () => {
    const platform = createFakePlatform();
    platform.notifications.tapNotification(TARGET);

    const { navigation } = await renderScreen('Trips', { trip, platform });

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'EventDetail', params: TARGET });
  });
});

describe('Settings', () => {
  it('sets the default offset', async () => {
    const { services } = await renderSettings();

    await pressControl(/^Default reminder/);
    await pressControl('1 h before', 'radio');

    expect(services.settings.getState().remindersByUserId[OWNER.id].defaultReminderOffsetMin).toBe(
      60,
    );
  });

  it('turns reminders off', async () => {
    const { services } = await renderSettings();

    await pressControl('Event reminders', 'switch');

    expect(services.settings.getState().remindersByUserId[OWNER.id].areRemindersEnabled).toBe(
      false,
    );
  });

  it('links to the system settings once the prompt is denied', async () => {
    const { platform } = await renderSettings({
      permission: 'undetermined',
      promptAnswer: 'denied',
    });

    await pressControl('Allow notifications');
    await pressControl('Open settings');

    expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
    expect(platform.device.appSettingsOpenCount).toBe(1);
  });

  it('offers exact alarms while they are denied', async () => {
    const { platform } = await renderSettings({ hasExactAlarmAccess: false });

    await pressControl('Allow alarms');

    expect(platform.notifications.exactAlarmSettingsOpenCount).toBe(1);
  });

  it('reports that the system refused a reminder', async () => {
    await renderSettings({ scheduleNotification: () => Promise.reject(new Error('Refused')) });

    expect(screen.getByText("Some reminders couldn't be set.")).toBeOnTheScreen();
  });
});
