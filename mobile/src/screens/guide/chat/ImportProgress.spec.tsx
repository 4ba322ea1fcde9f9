import { buildAddInput } from '@daybyday/core/test/build-proposals';
import { screen } from '@testing-library/react-native';
import { FakeGuide, type Answer } from '../../../../test/guide/fake-guide';
import { renderGuide, sendMessage } from '../../../../test/guide/render-guide';
import { pressControl } from '../../../../test/render-actions';

const FIRST_PAGE: Answer = {
  text: 'For an older app.',
  sentences: [
    { code: 'import_found', bookingCount: 0, eventCount: 2, changeCount: 0, cancellationCount: 0 },
  ],
  proposalInputs: [buildAddInput({ title: 'Castle' })],
  nextImportOffset: 1,
};
const LAST_PAGE: Answer = {
  sentences: [{ code: 'import_page', firstNumber: 2, lastNumber: 2, cardCount: 2 }],
  proposalInputs: [buildAddInput({ title: 'Fado', startTime: '21:00' })],
};

async function renderFinishedImport() {
  const app = await renderGuide({ guide: new FakeGuide(FIRST_PAGE, LAST_PAGE) });
  await sendMessage('My table');
  await screen.findByText('Fado');
  return app;
}

async function renderInterruptedImport() {
  const guide = new FakeGuide(FIRST_PAGE);
  guide.queueFailure(503, 'guide_unavailable');
  await renderGuide({ guide });
  await sendMessage('My table');
  await screen.findByText('Resume');
  return guide;
}

it('follows nextImportOffset to the last page', async () => {
  const { guide } = await renderFinishedImport();

  expect(guide.listQuestions().map(({ importOffset }) => importOffset)).toEqual([undefined, 1]);
});

it('shows the pages as one reply, worded from its codes', async () => {
  await renderFinishedImport();

  expect(screen.getByText('I found 2 events.')).toBeOnTheScreen();
  expect(screen.queryByText(/older app|Cards 2 to 2/)).toBeNull();
});

it('shows how far an interrupted import came', async () => {
  await renderInterruptedImport();

  expect(screen.getByText('1 of 2 cards loaded')).toBeOnTheScreen();
});

it('resumes an import after another message, once', async () => {
  const guide = await renderInterruptedImport();
  guide.queueAnswer(() => ({ text: 'Sunny.' }));
  guide.queueAnswer(() => LAST_PAGE);
  await sendMessage('Weather?');
  await screen.findByText('Sunny.');

  await pressControl('Resume');

  await screen.findByText('Fado');
  expect(screen.queryByText('Resume')).toBeNull();
});
