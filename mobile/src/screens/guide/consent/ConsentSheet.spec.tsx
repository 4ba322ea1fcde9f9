import { act, screen } from '@testing-library/react-native';
import { getMessageField, renderGuide, sendMessage } from '../../../../test/guide/render-guide';
import { pressControl } from '../../../../test/render-actions';
import { resetToTabs } from '../../../routes/actions';

it('names the provider before the first request', async () => {
  const { guide } = await renderGuide({ hasConsent: false, params: { shouldDraft: true } });

  expect(await screen.findByText(/this is sent to Anthropic/)).toBeOnTheScreen();
  expect(guide.listQuestions()).toEqual([]);
});

it('links to the privacy policy', async () => {
  const { platform } = await renderGuide({ hasConsent: false, params: { shouldDraft: true } });

  await pressControl('Privacy policy', 'link');

  expect(platform.device.openedUrls).toEqual(['https://api.test/privacy']);
});

it('sends the held request once the user agrees', async () => {
  await renderGuide({ hasConsent: false });
  await sendMessage();

  await pressControl('Agree and continue');

  expect(await screen.findByText('Here you go.')).toBeOnTheScreen();
});

it('keeps the message and sends nothing when the user declines', async () => {
  const { guide } = await renderGuide({ hasConsent: false });
  await sendMessage('Any ideas?');

  await pressControl('Not now');

  expect(getMessageField()).toHaveDisplayValue('Any ideas?');
  expect(guide.listQuestions()).toEqual([]);
});

it('uploads no shared booking without consent', async () => {
  const share = { kind: 'text', text: 'Your booking is confirmed' };
  const { platform } = await renderGuide({ hasConsent: false, params: { share } });

  await pressControl('Not now');

  expect(platform.files.uploads).toEqual([]);
});

it('asks again after consent is withdrawn', async () => {
  const { guide } = await renderGuide();
  await pressControl('About the guide');
  await pressControl('Stop sharing');

  await sendMessage();

  expect(screen.getByRole('button', { name: 'Agree and continue' })).toBeOnTheScreen();
  expect(guide.listQuestions()).toEqual([]);
});

it('withdraws consent from Settings', async () => {
  const { navigation, services } = await renderGuide();
  act(() => navigation.dispatch(resetToTabs()));
  await pressControl('Settings', 'tab');

  await pressControl(/^AI guide/);
  await pressControl('Stop sharing');

  expect(services.settings.getState().aiConsentUserIds).toEqual([]);
});
