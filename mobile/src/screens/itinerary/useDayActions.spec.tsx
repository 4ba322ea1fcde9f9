import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

const LETTERED_EVENTS = [...'ABC'].map((title, dayIndex) => ({ title, dayIndex }));
const FLIGHT = { type: 'flight', title: 'Flight', dayIndex: 2 };

async function chooseDayOption(label, { events = LETTERED_EVENTS, answers = [] } = {}) {
  const app = await renderScreen('Itinerary', { trip: { events } });
  answers.forEach((answer) => app.platform.dialogs.pressButton(answer));
  await pressControl('Day 1 options');
  await pressControl(label);
  return {
    ...app,
    summarizeDays: () =>
      app
        .getTrip()
        .plan.days.map((day) => day.events.map(({ title }) => title).join())
        .join('|'),
  };
}

describe('rearranging days', () => {
  it.each([
    ['Swap with another day', 'C|B|A'],
    ['Move this day', 'B|C|A'],
  ])('"%s" with Day 3 gives %s', async (label, expectedDays) => {
    const { summarizeDays } = await chooseDayOption(label);

    await pressControl(/^Day 3 · /, 'radio');

    expect(summarizeDays()).toBe(expectedDays);
  });

  it.each([
    ['Add a day before', [], '|A|B|C'],
    ['Add a day after', [], 'A||B|C'],
    ['Remove this day', ['Delete'], 'B|C'],
    ['Remove this day', ['Move to the nearest day'], 'A,B|C'],
    ['Remove this day', ['Cancel'], 'A|B|C'],
  ])('"%s" and %j gives %s', async (label, answers, expectedDays) => {
    const { summarizeDays } = await chooseDayOption(label, { answers });

    expect(summarizeDays()).toBe(expectedDays);
  });

  it('restores a removed day with one Undo', async () => {
    const { summarizeDays } = await chooseDayOption('Remove this day', { answers: ['Delete'] });

    await pressControl('Undo');

    expect(summarizeDays()).toBe('A|B|C');
  });

  it.each([
    ['Keep their dates', '||Flight|'],
    ['Move these too', '|||Flight'],
  ])('names a flight that would move, and follows "%s"', async (answer, expectedDays) => {
    const { platform, summarizeDays } = await chooseDayOption('Add a day after', {
      events: [FLIGHT],
      answers: [answer],
    });

    expect(platform.dialogs.requests[0].message).toMatch(/^Flight · Sat,? 5 Jun/);
    expect(summarizeDays()).toBe(expectedDays);
  });
});
