import { listPlanEvents, type ProposalInput } from '@daybyday/core';
import { OWNER } from '@daybyday/core/test/build-trip';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createSettingsStore } from '../../src/session/settings-store';
import { createFakePlatform } from '../fakes';
import { fillField, pressControl } from '../render-actions';
import { flushUpdates, renderApp, renderScreen, type ScreenOptions } from '../render-app';
import { FakeGuide } from './fake-guide';

interface GuideOptions extends Omit<ScreenOptions, 'backend' | 'platform'> {
  guide?: FakeGuide;
  /** True by default. */
  hasConsent?: boolean;
}

export function createGuidePlatform(guide: FakeGuide, hasConsent = true) {
  const platform = createFakePlatform();
  platform.files.respondToUpload = (request) => guide.storeUpload(request);
  createSettingsStore(platform.settingsStorage).getState().setAiConsent(OWNER.id, hasConsent);
  return platform;
}

export async function renderGuide({
  guide = new FakeGuide(),
  hasConsent,
  ...options
}: GuideOptions = {}) {
  const { backend } = guide;
  const platform = createGuidePlatform(guide, hasConsent);
  const app = await renderScreen('Guide', { ...options, platform, backend });
  return {
    ...app,
    guide,
    listEvents: () => listPlanEvents(app.getTrip().plan),
    /** Relaunches the app at the Guide screen, with what the device has stored. */
    async restartApp() {
      screen.unmount();
      platform.simulateRestart();
      const route = { name: 'Guide', params: { tripId: app.tripId } } as const;
      await renderApp({ platform, backend, route });
    },
  };
}

export async function sendMessage(text = 'Any ideas?') {
  await fillField('Message', text);
  await pressControl('Send');
}

/** Renders the chat with one reply that proposes `proposalInputs`. */
export async function renderCards(proposalInputs: ProposalInput[], options: GuideOptions = {}) {
  const app = await renderGuide({ ...options, guide: new FakeGuide({ proposalInputs }) });
  await sendMessage();
  await screen.findByText('Here you go.');
  return app;
}

export function getCard(title: string) {
  return within(screen.getByLabelText(title));
}

export async function pressCardButton(title: string, name: string) {
  fireEvent.press(await waitFor(() => getCard(title).getByRole('button', { name })));
  await flushUpdates();
}

export function getMessageField() {
  return screen.getByLabelText('Message');
}
