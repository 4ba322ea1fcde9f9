import { pressControl } from '../../../test/render-actions';
import { renderApp, renderScreen } from '../../../test/render-app';

it('opens the policy from Sign-in', async () => {
  const { platform } = await renderApp({ user: null });

  await pressControl('Privacy policy', 'link');

  expect(platform.device.openedUrls).toEqual(['https://api.test/privacy']);
});

it.each([
  [/^Privacy policy/, 'https://api.test/privacy'],
  [/^Contact us/, 'https://api.test/contact'],
])('opens %s from Settings', async (name, expectedUrl) => {
  const { platform } = await renderScreen('Settings');

  await pressControl(name, 'link');

  expect(platform.device.openedUrls).toEqual([expectedUrl]);
});
