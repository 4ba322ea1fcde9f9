import { createId } from '@daybyday/core';
import { screen } from '@testing-library/react-native';
import { fillField, openLink, pressControl } from '../../test/render-actions';
import { renderApp, renderScreen } from '../../test/render-app';

describe('navigation', () => {
  it('hides the splash screen once the session is read', async () => {
    const { platform } = await renderApp({ user: null });

    expect(platform.device.isSplashScreenVisible).toBe(false);
  });

  it('marks the open tab as selected', async () => {
    await renderApp();

    await pressControl('Settings', 'tab');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Settings');
  });

  it("opens a trip's screen from a link", async () => {
    const { tripId } = await renderScreen('Trips');

    await openLink(`daybyday://trips/${tripId}/people`);

    expect(await screen.findByRole('heading', { name: 'People' })).toBeOnTheScreen();
  });

  it('explains a link to a trip that is not on the phone', async () => {
    await renderApp();

    await openLink(`daybyday://trips/${createId()}`);

    expect(await screen.findByText('Trip not available')).toBeOnTheScreen();
  });

  it('hides the Undo bar when an editor opens', async () => {
    await renderScreen('Budget');
    await pressControl('Add expense');
    await fillField('Amount', '12');
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Undo' });

    await pressControl('Add expense');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('confines a render error to its screen and keeps the trips', async () => {
    const { platform } = await renderScreen('Trips');
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(platform.device, 'getRegionalSettings').mockImplementation(() => {
      throw new Error('Injected failure');
    });

    await pressControl('New trip');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressControl('Back');
    expect(screen.getByRole('button', { name: /Lisbon/ })).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
