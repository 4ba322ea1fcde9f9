import { MAX_FILE_BYTES } from '@daybyday/core';
import { buildAddInput } from '@daybyday/core/test/build-proposals';
import { screen } from '@testing-library/react-native';
import type { FakePlatform } from '../../../../test/fakes';
import { getMessageField, renderGuide } from '../../../../test/guide/render-guide';
import { fillField, pressControl } from '../../../../test/render-actions';

const LONG_EMAIL = `Your booking\n${'Terms apply. '.repeat(200)}\nCode K7Q2XM`;

async function chooseSource(label: string) {
  await pressControl('Attach a booking');
  await pressControl(label);
}

async function attachTicket({ pickers, files }: FakePlatform, sizeBytes = 100) {
  pickers.nextFiles = [
    { ...files.createTemporaryFile('ticket.pdf', 'application/pdf'), sizeBytes },
  ];
  await chooseSource('Choose a file');
}

function listStoredContents({ files }: FakePlatform) {
  return Array.from(files.storedFiles.values());
}

it.each(['Photo or screenshot', 'Take a photo', 'Choose a file'])(
  'uploads the file from "%s" and sends its id',
  async (label) => {
    const { guide, platform } = await renderGuide();
    platform.pickers.nextFiles = [platform.files.createTemporaryFile('pass.jpg', 'image/jpeg')];

    await chooseSource(label);
    await pressControl('Send');

    await screen.findByText('Here you go.');
    const [{ fields }] = platform.files.uploads;
    expect(guide.listQuestions()).toMatchObject([{ attachmentIds: [fields.id] }]);
  },
);

it("attaches the clipboard's text", async () => {
  const { platform } = await renderGuide();
  platform.clipboard.text = LONG_EMAIL;

  await chooseSource('Paste text');

  expect(listStoredContents(platform)).toEqual([LONG_EMAIL]);
});

it('says so when the clipboard is empty', async () => {
  await renderGuide();

  await chooseSource('Paste text');

  expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
});

it.each([
  ['after', `Add this:${LONG_EMAIL}`, LONG_EMAIL],
  ['before', `${LONG_EMAIL}Add this:`, LONG_EMAIL],
  ['inside', `Add ${LONG_EMAIL}this:`, `Add ${LONG_EMAIL}this:`],
])(
  'attaches all of a long text pasted %s the typed text',
  async (_, fieldText, expectedContent) => {
    const { platform } = await renderGuide();
    await fillField('Message', 'Add this:');

    await fillField('Message', fieldText);

    expect(listStoredContents(platform)).toEqual([expectedContent]);
    expect(getMessageField()).toHaveDisplayValue('Add this:');
  },
);

it('attaches a long text that replaces an almost equally long message', async () => {
  const { platform } = await renderGuide();
  await fillField('Message', 'a'.repeat(1_990));

  await fillField('Message', 'b'.repeat(2_010));

  expect(listStoredContents(platform)).toEqual(['b'.repeat(2_010)]);
});

it('refuses a file over 10 MB without copying it', async () => {
  const { platform } = await renderGuide();

  await attachTicket(platform, MAX_FILE_BYTES + 1);

  expect(screen.getByText(/“ticket.pdf” is too large.*10 MB/)).toBeOnTheScreen();
  expect(listStoredContents(platform)).toEqual([]);
});

it('refuses a sixth attachment', async () => {
  const { platform } = await renderGuide();

  for (let count = 0; count < 6; count++) {
    await fillField('Message', LONG_EMAIL);
  }

  expect(screen.getByText(/up to 5 attachments/)).toBeOnTheScreen();
  expect(listStoredContents(platform)).toHaveLength(5);
});

it('deletes the copy of a removed attachment', async () => {
  const { platform } = await renderGuide();
  await attachTicket(platform);

  await pressControl('Remove ticket.pdf');

  expect(listStoredContents(platform)).toEqual([]);
});

it('keeps the attachment when the guide is unavailable', async () => {
  const { guide, platform } = await renderGuide();
  guide.queueFailure(503, 'guide_unavailable');
  await attachTicket(platform);

  await pressControl('Send');

  await screen.findByText('Guide unavailable, try again');
  expect(screen.getByRole('button', { name: 'Remove ticket.pdf' })).toBeOnTheScreen();
});

it('does not ask the guide when a Wi-Fi login page answers the upload', async () => {
  const { guide, platform } = await renderGuide();
  platform.files.respondToUpload = async () => ({ status: 200, body: '<h1>Log in</h1>' });
  await attachTicket(platform);

  await pressControl('Send');

  expect(await screen.findByText(/^Can't reach the server/)).toBeOnTheScreen();
  expect(guide.listQuestions()).toEqual([]);
});

it('links to the system settings when the camera is denied', async () => {
  const { platform } = await renderGuide();
  platform.pickers.isPermissionDenied = true;
  platform.dialogs.pressButton('Open Settings');

  await chooseSource('Take a photo');

  expect(platform.device.appSettingsOpenCount).toBe(1);
});

describe('the source file of a booking', () => {
  async function renderApprovedBooking() {
    const app = await renderGuide();
    app.guide.queueAnswer(({ attachmentIds: [sourceFileId] }) => ({
      proposalInputs: [buildAddInput({}, { booking: { sourceFileId } })],
    }));
    await attachTicket(app.platform);
    await pressControl('Send');
    await pressControl('Approve');
    return { ...app, listAttachments: () => Array.from(app.getTrip().state.attachment.values()) };
  }

  it('stays private by default', async () => {
    const { listAttachments } = await renderApprovedBooking();

    await pressControl('Apply 1 change');

    expect(listAttachments()).toMatchObject([{ eventId: null }]);
  });

  it('is on the phone when it becomes a ticket offline', async () => {
    const { getUserData, listAttachments, setOnline } = await renderApprovedBooking();
    await setOnline(false);

    await pressControl('Keep as ticket', 'switch');
    await pressControl('Apply 1 change');

    expect(getUserData().media.files.hasFile(listAttachments()[0])).toBe(true);
  });

  it("becomes the event's ticket on request", async () => {
    const { listAttachments, listEvents } = await renderApprovedBooking();

    await pressControl('Keep as ticket', 'switch');
    await pressControl('Apply 1 change');

    expect(listAttachments()).toMatchObject([{ eventId: listEvents()[0].id }]);
  });
});
