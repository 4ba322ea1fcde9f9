import { buildTrip, type EventInput } from '@daybyday/core/test/build-trip';
import { describe, expect, it } from 'vitest';
import { renderPlanPage } from './plan-page.ts';

/** Returns the text of each day on the page of a Lisbon trip. */
function listDayTexts(event: EventInput) {
  const sections = renderPlanPage(buildTrip({ events: [event] })).match(/<section.*?<\/section>/gs);
  return sections!.map((section) => section.replace(/(<[^>]+>|\s)+/g, ' ').trim());
}

describe('renderPlanPage', () => {
  it("gives an event's times and place under its day", () => {
    const place = { name: 'Time Out Market', address: 'Av. 24 de Julho' };

    const [text] = listDayTexts({ title: 'Lunch', startTime: '12:30', place });

    expect(text).toBe(
      'Day 1 Thursday 3 Jun 12:30 –13:30 Lunch Time Out Market Av. 24 de Julho Map',
    );
  });

  it('shows a stay on each of its days', () => {
    expect(listDayTexts({ type: 'lodging', title: 'Hotel', nightCount: 2 })).toEqual([
      'Day 1 Thursday 3 Jun Hotel Check in · 2 nights',
      'Day 2 Friday 4 Jun Hotel Night 2 of 2',
      'Day 3 Saturday 5 Jun Hotel Check out',
    ]);
  });

  it('marks a time in another zone', () => {
    const [text] = listDayTexts({ startTime: '10:00', startTimezone: 'Europe/Madrid' });

    expect(text).toContain('Madrid time');
  });

  it('says that a day is empty', () => {
    expect(listDayTexts({})[1]).toBe('Day 2 Friday 4 Jun Nothing planned');
  });

  it("escapes users' text", () => {
    const text = '"><script>';
    const place = { name: text, address: text, isApproximate: true };
    const events: EventInput[] = [
      { title: text, place },
      { type: 'transport', place, endPlace: place },
    ];

    const page = renderPlanPage(buildTrip({ title: text, destination: `${text}!`, events }));

    expect(page).not.toContain('<script');
    expect(page).toContain('<h1>&quot;&gt;&lt;script&gt;</h1>');
  });
});
