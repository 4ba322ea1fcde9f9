import { screen } from '@testing-library/react-native';
import { HttpError } from '../../../test/fake-backend';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

async function shareLink(roleLabel: string) {
  await pressControl('Invite');
  await pressControl(roleLabel, 'radio');
  await pressControl('Share invite link');
}

describe('invite links', () => {
  it('shares a link with the chosen role', async () => {
    const { backend, platform } = await renderScreen('People');

    await shareLink('Viewer');

    expect(backend.links).toMatchObject([{ kind: 'invite', role: 'viewer' }]);
    expect(platform.shares.sharedTexts).toEqual([
      `Join “Lisbon” on Day By Day Trip: ${backend.links[0].url}`,
    ]);
  });

  it('shares the same link a second time', async () => {
    const { backend } = await renderScreen('People');
    await shareLink('Editor');
    await screen.findByText('Expires in 14 days');

    await shareLink('Editor');

    expect(backend.links).toHaveLength(1);
  });

  it('turns a link off once confirmed', async () => {
    const { backend, platform } = await renderScreen('People');
    await shareLink('Editor');
    platform.dialogs.pressButton('Turn off');

    await pressControl('Turn off');

    expect(backend.links).toEqual([]);
  });

  it('reports in the sheet that a link could not be created', async () => {
    const { backend } = await renderScreen('People');
    backend.addRoute('POST /trips/:id/links', () => {
      throw new HttpError(429, 'rate_limited');
    });

    await shareLink('Editor');

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  });
});
