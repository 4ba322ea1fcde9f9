import { addDaysToDate } from '@daybyday/core';
import { buildAddInput } from '@daybyday/core/test/build-proposals';
import { act, screen } from '@testing-library/react-native';
import { FakeGuide } from '../../../../test/guide/fake-guide';
import { renderGuide, sendMessage } from '../../../../test/guide/render-guide';
import { pressControl } from '../../../../test/render-actions';
import { flushUpdates } from '../../../../test/render-app';

/** Drafts one day of the default three-day trip. */
function buildStep(dayIndex: number) {
  const date = addDaysToDate('2027-06-03', dayIndex);
  return {
    proposalInputs: [buildAddInput({ title: `Walk ${dayIndex + 1}` }, { date })],
    nextDayIndex: dayIndex < 2 ? dayIndex + 1 : null,
  };
}

function listRequestedDayIndexes(guide: FakeGuide) {
  return guide.listQuestions().map(({ draftFromDayIndex }) => draftFromDayIndex);
}

async function renderFinishedDraft() {
  const guide = new FakeGuide(buildStep(0), buildStep(1), buildStep(2));
  const app = await renderGuide({ guide, params: { shouldDraft: true } });
  await screen.findByText('Walk 3');
  return app;
}

/** The first day has arrived, and the request for the second is waiting. */
async function renderRunningDraft() {
  const guide = new FakeGuide(buildStep(0));
  const resolveAnswer = guide.queueDeferredAnswer();
  const app = await renderGuide({ guide, params: { shouldDraft: true } });
  await screen.findByText('Loading day 2 of 3');
  await flushUpdates();
  return { ...app, resolveAnswer };
}

it('follows nextDayIndex to the end of the trip', async () => {
  const { guide } = await renderFinishedDraft();

  expect(listRequestedDayIndexes(guide)).toEqual([0, 1, 2]);
});

it('follows a draft that a typed message starts', async () => {
  const { guide } = await renderGuide({ guide: new FakeGuide(buildStep(1), buildStep(2)) });

  await sendMessage('Plan my trip');

  await screen.findByText('Walk 3');
  expect(listRequestedDayIndexes(guide)).toEqual([undefined, 2]);
});

it('applies all replies of a draft as one change set', async () => {
  const { listEvents, getTrip } = await renderFinishedDraft();

  await pressControl('Approve all');
  await pressControl('Apply 3 changes');

  expect(listEvents().map(({ title }) => title)).toEqual(['Walk 1', 'Walk 2', 'Walk 3']);
  expect(getTrip().appliedChangeSetIds.size).toBe(1);
});

it('shows the share of days that are drafted', async () => {
  await renderRunningDraft();

  expect(screen.getByRole('progressbar', { name: 'Draft' })).toHaveAccessibilityValue({ now: 33 });
});

it('offers no Apply while the draft is running', async () => {
  await renderRunningDraft();

  await pressControl('Approve');

  expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
});

it('requests no further day after Cancel', async () => {
  const { guide, resolveAnswer } = await renderRunningDraft();

  await pressControl('Cancel');
  resolveAnswer(buildStep(1));
  await flushUpdates();

  expect(screen.getByText('1 of 3 days drafted')).toBeOnTheScreen();
  expect(listRequestedDayIndexes(guide)).toEqual([0, 1]);
});

it('requests no further day after sign-out', async () => {
  const { guide, resolveAnswer, services } = await renderRunningDraft();

  await act(() => services.session.signOut());
  resolveAnswer(buildStep(1));
  await flushUpdates();

  expect(listRequestedDayIndexes(guide)).toEqual([0, 1]);
});

it('resumes after a restart', async () => {
  const { guide, restartApp } = await renderRunningDraft();
  guide.queueAnswer(() => buildStep(1));
  guide.queueAnswer(() => buildStep(2));
  await restartApp();

  await pressControl('Resume');

  await screen.findByText('Walk 3');
  expect(listRequestedDayIndexes(guide)).toEqual([0, 1, 1, 2]);
});

it('still offers Resume after a later message', async () => {
  await renderRunningDraft();
  await pressControl('Cancel');

  await sendMessage();

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('resumes at the day whose request failed', async () => {
  const guide = new FakeGuide(buildStep(0), buildStep(1));
  guide.queueFailure(503, 'guide_unavailable');
  guide.queueAnswer(() => buildStep(2));
  await renderGuide({ guide, params: { shouldDraft: true } });

  await pressControl('Resume');

  await screen.findByText('Walk 3');
  expect(listRequestedDayIndexes(guide)).toEqual([0, 1, 2, 2]);
});

describe('asking for a draft while one is open', () => {
  async function requestSecondDraft(dialogButton: string) {
    const app = await renderFinishedDraft();
    await pressControl('Approve all');
    await pressControl('Back');
    app.guide.queueAnswer(({ openProposalIds }) => ({
      text: 'A second draft',
      replacedProposalIds: openProposalIds,
    }));
    app.platform.dialogs.pressButton(dialogButton);
    act(() => app.navigation.navigate('Guide', { tripId: app.tripId, shouldDraft: true }));
    await flushUpdates();
    return app;
  }

  it('can return to the open draft without a request', async () => {
    const { guide } = await requestSecondDraft('Review it');

    expect(screen.getByRole('button', { name: 'Apply 3 changes' })).toBeEnabled();
    expect(listRequestedDayIndexes(guide)).toEqual([0, 1, 2]);
  });

  it('can replace the open draft, whose approvals are withdrawn', async () => {
    await requestSecondDraft('Draft again');

    await screen.findByText('A second draft');
    expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
  });
});
