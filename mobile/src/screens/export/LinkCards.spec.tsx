import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

async function createLink(name: string) {
  await screen.findByRole('button', { name, disabled: false });
  await pressControl(name);
}

describe('links on the Export screen', () => {
  it("copies the web page's address", async () => {
    const { backend, platform } = await renderScreen('Export');
    await createLink('Create web page');

    await pressControl('Copy link');

    expect(backend.links).toMatchObject([{ kind: 'view', url: platform.clipboard.text }]);
  });

  it('offers a new web page after turning one off', async () => {
    const { platform } = await renderScreen('Export');
    await createLink('Create web page');
    platform.dialogs.pressButton('Turn off');

    await pressControl('Turn off');

    expect(await screen.findByRole('button', { name: 'Create web page' })).toBeOnTheScreen();
  });

  it("opens a viewer's feed in the calendar app", async () => {
    const { backend, platform } = await renderScreen('Export', { role: 'viewer' });
    await createLink('Create calendar feed');

    await pressControl('Subscribe');

    expect(platform.device.openedUrls).toEqual([
      `webcal://api.example.com/calendar/${backend.links[0].id}`,
    ]);
  });

  it('offers no web page to an editor', async () => {
    await renderScreen('Export', { role: 'editor' });

    expect(screen.queryByText('Web page')).toBeNull();
  });

  it('creates no link offline, and says why', async () => {
    const { setOnline } = await renderScreen('Export');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Create web page' })).toBeDisabled();
    expect(screen.getByText('Managing links needs a connection.')).toBeOnTheScreen();
  });
});
