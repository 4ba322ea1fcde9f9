import { buildCreateOp, createId } from '@daybyday/core';
import { screen } from '@testing-library/react-native';
import { EVENT_ID, renderEvent } from '../../../test/event/render-event';
import { pressControl } from '../../../test/render-actions';

const recordId = createId();

describe.each([
  ['comment', 'EventDetail', { eventId: EVENT_ID, text: 'Rude' }],
  ['photo', 'PhotoViewer', { caption: 'Rude' }],
])('a %s', (entity, screenName, fields) => {
  /** The trip's owner has added the record. */
  async function renderRecord(role) {
    const app = await renderEvent(
      screenName,
      {},
      {
        role,
        params: { eventId: EVENT_ID, photoId: recordId },
        buildOps: (state) => [buildCreateOp(state, entity, recordId, fields)],
      },
    );
    app.backend.addRoute('POST /trips/:id/reports', () => undefined);
    return app;
  }

  it('is reported by a viewer with a reason', async () => {
    const { backend, tripId } = await renderRecord('viewer');

    await pressControl(`Report ${entity}`);
    await pressControl('Offensive or unsafe');

    expect(await screen.findByText(/ reported\. /)).toBeOnTheScreen();
    expect(backend.listRequests(`POST /trips/${tripId}/reports`)).toMatchObject([
      { body: { entity, recordId, reason: 'offensive' } },
    ]);
  });

  it('says why it was not reported while offline', async () => {
    const { setOnline } = await renderRecord('viewer');
    await setOnline(false);

    await pressControl(`Report ${entity}`);
    await pressControl('Something else');

    expect(await screen.findByText(/^Can't reach the server/)).toBeOnTheScreen();
  });

  it('cannot be reported by its author', async () => {
    await renderRecord('owner');
    await screen.findByText('Rude');

    expect(screen.queryByLabelText(`Report ${entity}`)).toBeNull();
  });
});
