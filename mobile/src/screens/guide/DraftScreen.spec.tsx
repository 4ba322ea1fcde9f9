import { buildAddInput } from '@daybyday/core/test/build-proposals';
import { screen } from '@testing-library/react-native';
import { FakeGuide } from '../../../test/guide/fake-guide';
import { renderGuide, sendMessage } from '../../../test/guide/render-guide';
import { pressControl } from '../../../test/render-actions';

const UNMET_WISH_TEXT = "I couldn't plan for “a balloon ride”.";
const DAYS = [
  { date: '2027-06-03', title: 'Alfama', destinationName: 'Lisbon' },
  { date: '2027-06-04', title: 'Belém', destinationName: 'Lisbon' },
  { date: '2027-06-05', title: 'Ribeira', destinationName: 'Porto' },
];

async function renderDraft() {
  const pages = DAYS.map((day, index) => ({
    text: index === 0 ? UNMET_WISH_TEXT : day.title,
    days: [day],
    proposalInputs: [
      buildAddInput(
        { title: `Walk ${index + 1}` },
        { date: day.date, reason: `Reason ${index + 1}` },
      ),
    ],
    nextDayIndex: index < 2 ? index + 1 : null,
  }));
  const app = await renderGuide({ guide: new FakeGuide(...pages), params: { shouldDraft: true } });
  await screen.findByText('Ribeira');
  return app;
}

it('groups the days by destination', async () => {
  await renderDraft();

  expect(screen.getByText('Days 1–2')).toBeOnTheScreen();
});

it('names the wishes that the draft does not meet', async () => {
  await renderDraft();

  expect(screen.getByText(UNMET_WISH_TEXT)).toBeOnTheScreen();
});

it("shows a day's cards once it is opened", async () => {
  await renderDraft();

  await pressControl(/Belém/);

  expect(screen.getAllByText(/^Reason/)).toEqual([screen.getByText('Reason 2')]);
});

it('applies all but a rejected card', async () => {
  const { listEvents } = await renderDraft();
  await pressControl(/Belém/);
  await pressControl('Reject');

  await pressControl('Approve all');
  await pressControl('Apply 2 changes');

  expect(listEvents().map(({ title }) => title)).toEqual(['Walk 1', 'Walk 3']);
});

it('opens the next day after one is approved', async () => {
  await renderDraft();
  await pressControl(/Alfama/);

  await pressControl(/^Approve Day 1/);

  expect(screen.getByText('Reason 2')).toBeOnTheScreen();
});

it('tells the guide which cards are open and which were rejected', async () => {
  const { guide } = await renderDraft();
  await pressControl(/Belém/);
  await pressControl('Reject');
  await pressControl('Change something');

  await sendMessage();

  expect(guide.listQuestions().at(-1)).toMatchObject({
    openProposalIds: { length: 2 },
    rejectedProposalIds: { length: 1 },
  });
});

it('shows a later card in place of the one that it replaces', async () => {
  const { guide } = await renderDraft();
  guide.queueAnswer(({ openProposalIds }) => ({
    proposalInputs: [buildAddInput({ title: 'Tram ride' })],
    replacedProposalIds: openProposalIds.slice(0, 1),
  }));
  await pressControl('Change something');
  await sendMessage();

  await pressControl('Review the draft');

  expect(screen.getAllByText(/^Walk|^Tram/).map(({ props }) => props.children)).toEqual([
    'Tram ride',
    'Walk 2',
    'Walk 3',
  ]);
});
