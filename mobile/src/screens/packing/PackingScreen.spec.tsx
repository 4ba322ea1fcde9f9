import { buildCreateOp, createId, listLiveRecords } from '@daybyday/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

function buildItemOps(state) {
  return ['Hat', 'Socks'].map((text) => buildCreateOp(state, 'packingItem', createId(), { text }));
}

describe('Packing', () => {
  it('adds each typed item to the chosen category', async () => {
    const { getTrip } = await renderScreen('Packing');

    await pressControl('Documents', 'radio');
    await fillField('Add items', 'Passport, visa');
    await pressControl('Add');

    expect(listLiveRecords(getTrip().state.packingItem)).toMatchObject([
      { text: 'Passport', category: 'Documents' },
      { text: 'visa', category: 'Documents' },
    ]);
  });

  it('adds each line of a pasted list, in order', async () => {
    const names = Array.from('ABCDEFGH', (letter) => `Item ${letter}`);
    await renderScreen('Packing');

    await fillField('Add items', names.join('\n'));

    expect(screen.getAllByText(/^Item/).map(({ props }) => props.children)).toEqual(names);
  });

  it('keeps the typed text when saving fails', async () => {
    const { platform } = await renderScreen('Packing');
    await fillField('Add items', 'Passport');

    platform.database.failNextWrite();
    await pressControl('Add');

    expect(screen.getByLabelText('Add items')).toHaveDisplayValue('Passport');
  });

  it('mounts only the first rows of a long category', async () => {
    await renderScreen('Packing', {
      buildOps: (state) =>
        Array.from({ length: 200 }, (_, index) =>
          buildCreateOp(state, 'packingItem', createId(), { text: `Item ${index}` }),
        ),
    });

    expect(screen.getAllByText(/^Item/).length).toBeLessThan(50);
  });

  it('counts a checked item in the progress', async () => {
    await renderScreen('Packing', { buildOps: buildItemOps });

    await pressControl('Hat', 'checkbox');

    expect(screen.getByText('1 of 2 packed')).toBeOnTheScreen();
  });

  it('deletes an item through its accessibility action', async () => {
    await renderScreen('Packing', { buildOps: buildItemOps });

    fireEvent(screen.getByRole('checkbox', { name: 'Hat' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(await screen.findByText('0 of 1 packed')).toBeOnTheScreen();
  });

  it('adds a personal item', async () => {
    await renderScreen('Packing', { role: 'editor' });

    await pressControl('Personal', 'checkbox');
    await fillField('Add items', 'Insulin');
    await pressControl('Add');

    expect(screen.getByRole('button', { name: 'Personal: Insulin' })).toBeOnTheScreen();
  });

  it('makes a shared item personal', async () => {
    const { getTrip } = await renderScreen('Packing', { role: 'editor', buildOps: buildItemOps });

    await pressControl('Shared: Hat');
    await pressControl('Personal', 'radio');

    expect(listLiveRecords(getTrip().state.personalPackingItem)).toMatchObject([{ text: 'Hat' }]);
  });

  it('shows a solo traveller no sharing control', async () => {
    await renderScreen('Packing', { buildOps: buildItemOps });

    expect(screen.queryAllByLabelText(/^(Shared|Personal)/)).toEqual([]);
  });

  it('gives a viewer no edit control', async () => {
    await renderScreen('Packing', { role: 'viewer', buildOps: buildItemOps });

    expect(screen.getByText('Hat')).toBeOnTheScreen();
    expect([screen.queryByRole('checkbox'), screen.queryByLabelText('Add items')]).toEqual([
      null,
      null,
    ]);
  });
});
