import {
  buildCreateOp,
  buildDeleteOp,
  buildLayoutOps,
  createId,
  createRemovalLayout,
  getTripPlan,
  listPlanEvents,
} from '@daybyday/core';
import { listAcceptedOps } from '@daybyday/core/test/plan-summary';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

/** Shows the screen after the owner, Alex, has deleted every event in one change. */
async function renderAfterDeletion(role: 'owner' | 'editor' | 'viewer', eventCount = 1) {
  const events = Array.from({ length: eventCount }, () => ({ title: 'Castle' }));
  const app = await renderScreen('RecentChanges', { role, trip: { events } });
  app.backend.commitOps(app.tripId, (state) =>
    Array.from(state.event.keys(), (id) => buildDeleteOp(state, 'event', id)),
  );
  await app.syncTrips();
  return app;
}

describe('RecentChangesScreen', () => {
  it('says who changed what', async () => {
    await renderAfterDeletion('editor');

    expect(screen.getAllByText('Alex')[0]).toBeOnTheScreen();
    expect(screen.getByText('Deleted “Castle”')).toBeOnTheScreen();
  });

  it('shows the rest of a large change on request', async () => {
    await renderAfterDeletion('editor', 7);

    await pressControl(/^Show \d more/);

    expect(screen.getAllByText('Deleted “Castle”')).toHaveLength(7);
  });

  it('counts added photos in one line', async () => {
    const { backend, tripId, syncTrips } = await renderScreen('RecentChanges', { role: 'editor' });

    for (const caption of ['', '', 'Tram']) {
      backend.commitOps(tripId, (state) => [
        buildCreateOp(state, 'photo', createId(), { caption }),
      ]);
    }
    await syncTrips();

    expect(screen.getByText(/photo|Tram/)).toHaveTextContent('Added 3 photos');
  });

  it("restores a companion's deletion offline", async () => {
    const { getTrip, setOnline } = await renderAfterDeletion('editor');
    await setOnline(false);

    await pressControl('Recently deleted', 'radio');
    await pressControl('Restore “Castle”');

    expect(listPlanEvents(getTrip().plan)).toMatchObject([{ title: 'Castle' }]);
  });

  it('restores a removed day with its event', async () => {
    const app = await renderScreen('RecentChanges', { trip: { events: [{ title: 'Castle' }] } });
    app.backend.commitOps(app.tripId, (state) => {
      const plan = getTripPlan(state);
      return listAcceptedOps(
        buildLayoutOps(state, createRemovalLayout(plan, plan.days[0].id, false)),
      );
    });
    await app.syncTrips();

    await pressControl('Restore a day');

    expect(listPlanEvents(app.getTrip().plan)).toMatchObject([
      { title: 'Castle', date: '2027-06-03' },
    ]);
  });

  it('offers a viewer no Restore', async () => {
    await renderAfterDeletion('viewer');

    await pressControl('Recently deleted', 'radio');

    expect(screen.getByText('Deleted by Alex')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Restore/ })).toBeNull();
  });

  it('shows a solo traveller only what they deleted', async () => {
    await renderAfterDeletion('owner');

    expect(screen.getByRole('button', { name: 'Restore “Castle”' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
