import { MAX_FILE_BYTES } from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import { act, screen } from '@testing-library/react-native';
import { PASSWORD } from '../../../test/fake-backend';
import { FakeGuide } from '../../../test/guide/fake-guide';
import { createGuidePlatform, renderGuide } from '../../../test/guide/render-guide';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderApp } from '../../../test/render-app';

const TEXT_SHARE = { kind: 'text', text: 'Your booking is confirmed' } as const;

/** The share has arrived before the app starts. */
function prepareColdStart(sizeBytes = 100) {
  const guide = new FakeGuide();
  const platform = createGuidePlatform(guide);
  const file = platform.files.createTemporaryFile('ticket.pdf', 'application/pdf');
  platform.shares.receiveShare({ kind: 'file', file: { ...file, sizeBytes } });
  return { guide, platform, backend: guide.backend };
}

it('sends the file that launched the app to the chosen trip', async () => {
  const { guide, platform, backend } = prepareColdStart();
  backend.addTrip({ title: 'Lisbon' });
  const tripId = backend.addTrip({ title: 'Porto' });
  await renderApp({ platform, backend });

  await pressControl(/^Porto/);

  await screen.findByText('Here you go.');
  const [{ fields }] = platform.files.uploads;
  expect(guide.listQuestions()).toMatchObject([{ tripId, attachmentIds: [fields.id] }]);
});

it('opens a share that arrived signed out after the sign-in', async () => {
  const { platform, backend } = prepareColdStart();
  backend.addTrip();
  await renderApp({ platform, backend, user: null });

  await fillField('Email', OWNER.email);
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');

  expect(await screen.findByText('Which trip is it for?')).toBeOnTheScreen();
});

it('adds a share to an unsent message instead of sending it', async () => {
  const { guide, platform } = await renderGuide();
  await fillField('Message', 'Half a thought');

  act(() => platform.shares.receiveShare(TEXT_SHARE));
  await pressControl(/^Lisbon/);

  expect(await screen.findByRole('button', { name: 'Remove Pasted text.txt' })).toBeOnTheScreen();
  expect(guide.listQuestions()).toEqual([]);
});

it('does not offer a trip that the user can only view', async () => {
  const { platform, backend } = prepareColdStart();
  backend.server.setMember(backend.addTrip(), COMPANION, 'viewer');

  await renderApp({ platform, backend, user: COMPANION });

  expect(await screen.findByText('No trip to add it to')).toBeOnTheScreen();
});

it('refuses a file over 10 MB before asking for the trip', async () => {
  const { platform, backend } = prepareColdStart(MAX_FILE_BYTES + 1);
  backend.addTrip();

  await renderApp({ platform, backend });

  expect(await screen.findByText(/“ticket.pdf” is too large/)).toBeOnTheScreen();
  expect(screen.queryByText('Which trip is it for?')).toBeNull();
});
