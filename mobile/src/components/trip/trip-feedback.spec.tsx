import {
  buildCreateOp,
  buildDeleteOp,
  buildLayoutOps,
  buildUpdateOps,
  createId,
  createRemovalLayout,
} from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

const EVENT_ID = createId();

/** Shows the Trips tab to an editor of a trip that has one event. */
async function setUpTrip() {
  const app = await renderScreen('Trips', {
    role: 'editor',
    trip: { events: [{ id: EVENT_ID, title: 'Lunch' }] },
  });
  const buildEdit = (values) => (state) => buildUpdateOps(state, 'event', EVENT_ID, values);
  return {
    ...app,
    getEvent: () => app.getTrip().plan.days[0].events[0],
    editOnPhone: (values) =>
      act(() =>
        app.getUserData().trips.commitChangeSet(app.tripId, {
          description: { code: 'text', text: 'Edited Lunch' },
          buildOps: buildEdit(values),
        }),
      ),
    editOnServerLater(values) {
      jest.setSystemTime(Date.now() + 60_000);
      app.backend.commitOps(app.tripId, buildEdit(values));
    },
  };
}

async function setUpRefusedEdit() {
  const app = await setUpTrip();
  await app.editOnPhone({ startTime: '13:30', note: 'Bring cash' });
  await act(() =>
    app.getUserData().trips.commitChangeSet(app.tripId, {
      description: { code: 'added', name: 'Taxi' },
      buildOps: (state) => [buildCreateOp(state, 'expense', createId(), { amountMinor: 1850 })],
    }),
  );
  app.backend.server.setMember(app.tripId, COMPANION, 'viewer');
  await app.syncTrips();
  return app;
}

async function setUpConflict() {
  const app = await setUpTrip();
  await app.editOnPhone({ note: 'Bring cash' });
  app.editOnServerLater({ note: 'Cards only' });
  await app.syncTrips();
  return app;
}

describe('SyncNoticeBanner', () => {
  it('shows the value that lost a conflict', async () => {
    await setUpConflict();

    expect(await screen.findByText('Note: “Bring cash”')).toBeOnTheScreen();
  });

  it('is announced to screen readers', async () => {
    await setUpConflict();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Alex also changed “Lunch”'),
    );
  });

  it('writes the value that lost when asked', async () => {
    const { getEvent } = await setUpConflict();

    await pressControl('Use my version');

    expect(getEvent().note).toBe('Bring cash');
  });

  it('keeps both texts when asked', async () => {
    const { getEvent } = await setUpConflict();

    await pressControl('Keep both');

    expect(getEvent().note).toBe('Cards only\n\nBring cash');
  });

  it('keeps the value that won when dismissed', async () => {
    const { getEvent } = await setUpConflict();

    await pressControl('Dismiss');

    expect(screen.queryByText(/Bring cash/)).toBeNull();
    expect(getEvent().note).toBe('Cards only');
  });

  it('restores an event that a companion deleted during an edit', async () => {
    const { backend, tripId, editOnPhone, syncTrips, getEvent } = await setUpTrip();
    await editOnPhone({ note: 'Bring cash' });
    backend.commitOps(tripId, (state) => [buildDeleteOp(state, 'event', EVENT_ID)]);
    await syncTrips();

    await pressControl('Restore it');

    expect(getEvent()).toMatchObject({ title: 'Lunch', note: 'Bring cash' });
  });

  it('says why an edit was refused', async () => {
    await setUpRefusedEdit();

    expect(screen.getByText(/owner made you a viewer/)).toBeOnTheScreen();
  });

  it('copies every value of the refused edits', async () => {
    const { platform } = await setUpRefusedEdit();

    await pressControl('Copy my changes');

    expect(platform.clipboard.text).toBe(
      'Edited Lunch\nStart: 13:30\nNote: “Bring cash”\nAdded Taxi\nAmount: €18.50',
    );
  });

  it('names a refused removal of a day without the values that it wrote', async () => {
    const { backend, platform, tripId, getUserData, syncTrips } = await setUpTrip();
    await act(() =>
      getUserData().trips.commitChangeSet(tripId, {
        description: { code: 'day_removed', dayNumber: 1 },
        buildOps: (state, plan) =>
          buildLayoutOps(state, createRemovalLayout(plan, plan.days[0].id, true)).ops,
      }),
    );
    backend.server.setMember(tripId, COMPANION, 'viewer');
    await syncTrips();

    await pressControl('Copy my changes');

    expect(platform.clipboard.text).toBe('Removed Day 1');
  });

  it('tells a removed member why the trip is gone', async () => {
    const { backend, tripId, syncTrips } = await setUpTrip();

    backend.server.removeMember(tripId, COMPANION);
    await syncTrips();

    expect(screen.getByText('You were removed from “Lisbon”')).toBeOnTheScreen();
  });
});

describe('SyncBadge', () => {
  it('counts the edits made offline until they sync', async () => {
    const { setOnline, editOnPhone } = await setUpTrip();
    await setOnline(false);

    await editOnPhone({ note: 'Bring cash' });
    expect(screen.getByText('1 to sync')).toBeOnTheScreen();

    await setOnline(true);
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('UndoToast', () => {
  it('undoes the change that it names', async () => {
    const { editOnPhone, getEvent } = await setUpTrip();
    await editOnPhone({ title: 'Dinner' });

    await pressControl('Undo');

    expect(getEvent().title).toBe('Lunch');
    expect(screen.getByText('Undone: Edited Lunch')).toBeOnTheScreen();
  });

  it('explains an undo that a later edit blocks', async () => {
    const { platform, editOnPhone, editOnServerLater, syncTrips } = await setUpTrip();
    await editOnPhone({ title: 'Dinner' });
    await syncTrips();
    editOnServerLater({ title: 'Supper' });
    await syncTrips();

    await pressControl('Undo');

    expect(platform.dialogs.requests).toMatchObject([{ title: "Can't undo this change" }]);
  });

  it('disappears when another trip opens', async () => {
    const { backend, editOnPhone, syncTrips } = await setUpTrip();
    backend.addTrip({ title: 'Porto' }, COMPANION);
    await syncTrips();
    await editOnPhone({ title: 'Dinner' });

    await pressControl(/Porto/);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('disappears when the server refuses the change', async () => {
    const { backend, tripId, editOnPhone, syncTrips } = await setUpTrip();
    await editOnPhone({ title: 'Dinner' });

    backend.server.setMember(tripId, COMPANION, 'viewer');
    await syncTrips();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
