import { createId } from '@daybyday/core';
import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/media/fake-media-server';
import { renderMediaScreen } from '../../../test/media/render-media';
import { pressControl } from '../../../test/render-actions';

const eventId = createId();
const TICKET_FIELDS = { eventId, fileName: 'Pass.pdf', mime: 'application/pdf' };
const TICKET_ROW = /^Pass\.pdf, /;

async function renderEvent(options = {}) {
  const app = await renderMediaScreen('EventDetail', {
    trip: { events: [{ id: eventId }] },
    params: { eventId },
    ...options,
  });
  const { viewedPaths, storedFiles } = app.platform.files;
  return {
    ...app,
    listViewedContents: () => viewedPaths.map((path) => storedFiles.get(path)),
    receiveTicket: (content = 'pass') => app.receiveMedia('attachment', content, TICKET_FIELDS),
    async addPdf() {
      app.queuePickedFile({ name: 'Pass.pdf', mime: 'application/pdf', content: 'pass' });
      await pressControl('Add ticket');
      await pressControl('Choose a file');
    },
  };
}

it('adds and opens a PDF while offline', async () => {
  const { addPdf, listViewedContents, setOnline } = await renderEvent();
  await setOnline(false);

  await addPdf();
  await pressControl("Pass.pdf, On this phone. Uploads when you're online.");

  expect(listViewedContents()).toEqual(['pass']);
});

it('numbers a picture from the library after the existing tickets', async () => {
  const { queuePickedFile, receiveTicket } = await renderEvent();
  await receiveTicket();
  queuePickedFile({ name: `${createId()}.png`, mime: 'image/png' });

  await pressControl('Add ticket');
  await pressControl('Choose from library');

  expect(await screen.findByText('Ticket 2.png')).toBeVisible();
});

it("opens a companion's ticket while offline", async () => {
  const { listViewedContents, receiveTicket, setOnline } = await renderEvent({ role: 'viewer' });
  await receiveTicket();
  await setOnline(false);

  await pressControl('Pass.pdf, Available offline');

  expect(listViewedContents()).toEqual(['pass']);
});

it('downloads a missing ticket when it is tapped', async () => {
  const { listViewedContents, platform, receiveTicket } = await renderEvent();
  jest.spyOn(platform.files, 'respondToDownload').mockResolvedValueOnce(createErrorResponse(503));
  await receiveTicket();

  await pressControl(/^Pass\.pdf, Not on this phone yet/);

  expect(listViewedContents()).toEqual(['pass']);
});

it('explains a ticket that another phone has yet to upload', async () => {
  const { receiveTicket } = await renderEvent();
  await receiveTicket(null);

  await pressControl(TICKET_ROW);

  expect(await screen.findByText(/^This ticket hasn't been uploaded/)).toBeVisible();
});

it('says so when no app can open the ticket', async () => {
  const { platform, receiveTicket } = await renderEvent();
  await receiveTicket();
  jest.spyOn(platform.files, 'viewFile').mockRejectedValue(new Error('UNABLE_TO_OPEN_FILE_TYPE'));

  await pressControl(TICKET_ROW);

  expect(await screen.findByText('No app on this phone could open this file.')).toBeVisible();
});

it('retries a failed upload', async () => {
  const { addPdf, mediaServer, platform, syncTrips } = await renderEvent();
  jest.spyOn(platform.files, 'respondToUpload').mockResolvedValueOnce(createErrorResponse(503));
  await addPdf();
  await syncTrips();

  await pressControl('Options for Pass.pdf');
  await pressControl('Retry upload');

  expect([...mediaServer.contentsById.values()]).toEqual(['pass']);
});

it('deletes a ticket after asking', async () => {
  const { getTrip, platform, receiveTicket } = await renderEvent();
  const ticketId = await receiveTicket();
  platform.dialogs.pressButton('Delete');

  await pressControl('Options for Pass.pdf');
  await pressControl('Delete ticket');

  expect(getTrip().state.attachment.get(ticketId).isDeleted).toBe(true);
});

it('gives a viewer no edit control', async () => {
  const { receiveTicket } = await renderEvent({ role: 'viewer' });
  await receiveTicket();
  expect(screen.queryByRole('button', { name: 'Add ticket' })).toBeNull();

  await pressControl('Options for Pass.pdf');

  expect(screen.queryByRole('button', { name: 'Delete ticket' })).toBeNull();
});
