import { buildUpdateOps, getTripPlan } from '@daybyday/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNetworkError } from '../../../test/fake-http-server';
import { FakeGuide } from '../../../test/guide/fake-guide';
import { getMessageField, renderGuide, sendMessage } from '../../../test/guide/render-guide';
import { fillField, pressControl } from '../../../test/render-actions';
import { flushUpdates, renderApp } from '../../../test/render-app';

describe('asking', () => {
  it('sends a suggestion from the empty chat', async () => {
    const { guide } = await renderGuide();

    await pressControl('Plan my trip');

    expect(await screen.findByText('Here you go.')).toBeOnTheScreen();
    expect(guide.listQuestions()).toMatchObject([{ text: 'Plan my trip' }]);
  });

  it('moves an answered message from the input to the chat', async () => {
    await renderGuide();

    await sendMessage('Is day 1 too busy?');

    await screen.findByText('Here you go.');
    expect(screen.getByText('Is day 1 too busy?')).toBeOnTheScreen();
    expect(getMessageField()).toHaveDisplayValue('');
  });

  it('answers a double tap on Send with one request', async () => {
    const { guide } = await renderGuide();
    await fillField('Message', 'Any ideas?');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    // Both taps land before the button can render as disabled.
    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    await screen.findByText('Here you go.');
    expect(guide.listQuestions()).toHaveLength(1);
  });

  it('does not send a blank message', async () => {
    await renderGuide();

    await fillField('Message', ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('stops typing at 2,000 characters', async () => {
    await renderGuide();

    await fillField('Message', 'a'.repeat(2_000));
    await fillField('Message', 'a'.repeat(2_001));

    expect(getMessageField()).toHaveDisplayValue('a'.repeat(2_000));
    expect(screen.getByText('0 characters left')).toBeOnTheScreen();
  });

  it('syncs pending edits before it asks', async () => {
    const { guide, backend, tripId, getUserData } = await renderGuide();
    guide.queueAnswer(() => ({ text: `Pace: ${getTripPlan(backend.getState(tripId)).pace}` }));
    await act(() =>
      getUserData().trips.commitChangeSet(tripId, {
        description: { code: 'text', text: 'Changed the pace' },
        buildOps: (state) => buildUpdateOps(state, 'trip', tripId, { pace: 'packed' }),
      }),
    );

    await sendMessage();

    expect(await screen.findByText('Pace: packed')).toBeOnTheScreen();
  });

  it('sends initialMessage once and unchanged', async () => {
    const initialMessage = 'Fix this on day 1: Lunch overlaps Tour.';
    const { guide } = await renderGuide({ params: { initialMessage } });

    await screen.findByText('Here you go.');

    expect(guide.listQuestions()).toMatchObject([{ text: initialMessage }]);
  });

  it('sends initialMessage after the reply that is still awaited', async () => {
    const { guide, navigation, tripId } = await renderGuide();
    const resolveAnswer = guide.queueDeferredAnswer();
    await sendMessage('First');
    await act(async () => navigation.navigate('Guide', { tripId, initialMessage: 'Second' }));

    await act(async () => resolveAnswer({ text: 'First answer' }));

    await screen.findByText('Here you go.');
    expect(guide.listQuestions()).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  it('returns a stopped message to the input', async () => {
    const { guide } = await renderGuide();
    guide.queueDeferredAnswer();
    await sendMessage('Any ideas?');

    await pressControl('Stop');

    expect(getMessageField()).toHaveDisplayValue('Any ideas?');
  });

  it('reports a reply with the chosen reason', async () => {
    const { backend } = await renderGuide();
    await sendMessage();

    await pressControl('Report this reply');
    await pressControl('Wrong or misleading');

    expect(await screen.findByText('Reply reported. Thank you.')).toBeOnTheScreen();
    expect(backend.requests.at(-1)?.body).toEqual({ reason: 'inaccurate' });
  });
});

describe('history', () => {
  it('keeps a reply that arrives after the user has left the screen', async () => {
    const { guide, navigation, tripId, setOnline } = await renderGuide();
    const resolveAnswer = guide.queueDeferredAnswer();
    await sendMessage();
    await pressControl('Back');

    resolveAnswer({ text: 'A late answer' });
    await flushUpdates();
    await setOnline(false);
    await act(async () => navigation.navigate('Guide', { tripId }));

    expect(await screen.findByText('A late answer')).toBeOnTheScreen();
  });

  it('shows the conversation after a restart without a connection', async () => {
    const { restartApp, setOnline } = await renderGuide();
    await sendMessage();
    await screen.findByText('Here you go.');

    await setOnline(false);
    await restartApp();

    expect(await screen.findByText('Here you go.')).toBeOnTheScreen();
  });

  it('keeps an unsent message over a restart', async () => {
    const { restartApp } = await renderGuide();
    await fillField('Message', 'Half a thought');

    await restartApp();

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('downloads the conversation on a second device', async () => {
    const { backend, tripId } = await renderGuide();
    await sendMessage();
    screen.unmount();

    await renderApp({ backend, route: { name: 'Guide', params: { tripId } } });

    expect(await screen.findByText('Here you go.')).toBeOnTheScreen();
  });
});

describe('when the guide cannot answer', () => {
  it('keeps the typed message', async () => {
    const { guide } = await renderGuide();
    guide.queueFailure(503, 'guide_unavailable');

    await sendMessage('Any ideas?');

    expect(await screen.findByText('Guide unavailable, try again')).toBeOnTheScreen();
    expect(getMessageField()).toHaveDisplayValue('Any ideas?');
  });

  it('calls the guide unavailable when no response arrives', async () => {
    const { guide } = await renderGuide();
    guide.queueAnswer(() => Promise.reject(createNetworkError()));

    await sendMessage();

    expect(await screen.findByText('Guide unavailable, try again')).toBeOnTheScreen();
  });

  it('repeats the request on Try again', async () => {
    const { guide } = await renderGuide();
    guide.queueFailure(503, 'guide_unavailable');
    await pressControl('Plan my trip');

    await pressControl('Try again');

    expect(await screen.findByText('Here you go.')).toBeOnTheScreen();
    expect(screen.queryByText('Guide unavailable, try again')).toBeNull();
  });

  it('explains the quota and offers no retry', async () => {
    const { guide } = await renderGuide();
    guide.queueFailure(429, 'guide_quota_exceeded');

    await sendMessage();

    expect(await screen.findByText(/reached the guide's limit/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('disables the input while offline', async () => {
    const { setOnline } = await renderGuide();

    await setOnline(false);

    expect(screen.getByText('Guide needs a connection')).toBeOnTheScreen();
    expect(getMessageField()).toBeDisabled();
  });

  it('enables the input once the server answers, although the system reports offline', async () => {
    const { platform, setOnline, syncTrips } = await renderGuide();
    await setOnline(false);
    platform.network.reconnectSilently();

    await syncTrips();

    expect(getMessageField()).toBeEnabled();
  });

  it('tells a viewer why, and sends nothing', async () => {
    const guide = new FakeGuide();

    await renderGuide({ guide, role: 'viewer', params: { shouldDraft: true } });

    expect(screen.getByText('The guide is for editors')).toBeOnTheScreen();
    expect(guide.listQuestions()).toEqual([]);
  });
});
