import { buildUpdateOps } from '@daybyday/core';
import { eq, sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { renderHtml } from '../src/html/render-document.ts';
import { REPORT_LIMIT } from '../src/rate-limits/limits.ts';
import { contentReports } from '../src/reports/content-reports.table.ts';
import { buildReviewPage } from '../src/reports/report-documents.ts';
import { listReports } from '../src/reports/report-queries.ts';
import { ReportsService } from '../src/reports/reports.service.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { downloadFile } from './support/test-media.ts';
import { createTripWithContent } from './support/trip-with-content.ts';

const CONTACT_EMAIL = 'reports@example.com';

const server = await startAccountsServer({ CONTACT_EMAIL });
afterAll(server.stopServer);

/** The trip's owner reports what `author` added. */
async function createReportableTrip() {
  const trip = await createTripWithContent(server);
  const recordIds = { comment: trip.commentId, photo: trip.photoId };
  const listTripReports = async () =>
    (await listReports(server.orm)).filter(({ tripId }) => tripId === trip.tripId);
  return {
    ...trip,
    listTripReports,
    sendReport: (entity = 'comment', recordId = recordIds[entity]) =>
      trip.owner.http.post(`${trip.path}/reports`).send({ entity, recordId, reason: 'offensive' }),
    editComment: (text: string) =>
      trip.commitOps(trip.author, (state) =>
        buildUpdateOps(state, 'comment', trip.commentId, { text }),
      ),
    renderReviewPage: async () => renderHtml(buildReviewPage(await listTripReports())),
  };
}

describe('a report', () => {
  it.each(['comment', 'photo'])('stores the text, author and reporter of a %s', async (entity) => {
    const { sendReport, listTripReports, secret, author, owner } = await createReportableTrip();

    await sendReport(entity).expect(204);

    expect(await listTripReports()).toMatchObject([
      {
        entity,
        reason: 'offensive',
        text: secret,
        authorEmail: author.email,
        reporterEmail: owner.email,
      },
    ]);
  });

  it('is stored and mailed to the operator once when it is repeated', async () => {
    const trip = await createReportableTrip();
    await server.waitForTasks();
    server.inbox.messages.length = 0;

    await trip.sendReport().expect(204);
    await trip.sendReport().expect(204);

    await server.waitForTasks();
    expect(await trip.listTripReports()).toHaveLength(1);
    expect(server.listMessages(CONTACT_EMAIL)).toMatchObject([
      { subject: 'A comment was reported' },
    ]);
  });

  it('keeps each reported version of an edited comment', async () => {
    const trip = await createReportableTrip();
    await trip.sendReport();
    await trip.editComment('Edited');

    await trip.sendReport();

    expect(await trip.listTripReports()).toMatchObject([{ text: 'Edited' }, { text: trip.secret }]);
  });

  it('accepts a photo that was deleted before the report arrived', async () => {
    const trip = await createReportableTrip();
    await trip.deleteContent();

    await trip.sendReport('photo').expect(204);

    expect(await trip.listTripReports()).toMatchObject([{ text: trip.secret }]);
  });

  it("outlives the trip and both accounts, without the accounts' addresses", async () => {
    const trip = await createReportableTrip();
    await trip.sendReport();

    await trip.author.http.delete('/users/me').expect(204);
    await trip.owner.http.delete('/users/me').expect(204);

    expect(await trip.listTripReports()).toMatchObject([
      { text: trip.secret, authorEmail: null, reporterEmail: null },
    ]);
  });

  it.each([
    [89, 1],
    [91, 0],
  ])('at an age of %d days has a row count of %d', async (dayCount, expectedCount) => {
    const trip = await createReportableTrip();
    await trip.sendReport();
    await server.orm
      .update(contentReports)
      .set({ expiresAt: sql`expires_at - make_interval(days => ${dayCount})` })
      .where(eq(contentReports.tripId, trip.tripId));

    await server.application.get(ReportsService).deleteExpiredReports();

    expect(await trip.listTripReports()).toHaveLength(expectedCount);
  });

  it("answers 404 for another trip's comment", async () => {
    const [trip, otherTrip] = [await createReportableTrip(), await createReportableTrip()];

    const response = await trip.sendReport('comment', otherTrip.commentId);

    expect(response.status).toBe(404);
  });

  it('answers 429 past the limit', async () => {
    const trip = await createReportableTrip();
    await Promise.all(Array.from({ length: REPORT_LIMIT.maxAttempts }, () => trip.sendReport()));

    expect((await trip.sendReport()).status).toBe(429);
  });
});

describe('the review page', () => {
  it('shows a photo whose files have been deleted', async () => {
    const { owner, tripId, photoId, sendReport, renderReviewPage } = await createReportableTrip();
    const { body: thumbnail } = await downloadFile(owner, tripId, photoId)
      .query({ variant: 'thumbnail' })
      .expect(200);
    await sendReport('photo');

    await owner.http.delete('/users/me').expect(204);

    expect(await renderReviewPage()).toContain(
      `src="data:image/jpeg;base64,${thumbnail.toString('base64')}"`,
    );
  });

  it("escapes a comment's markup", async () => {
    const trip = await createReportableTrip();
    await trip.editComment('<script>');

    await trip.sendReport();

    expect(await trip.renderReviewPage()).toContain('“&lt;script&gt;”');
  });
});

it('links to the contact address on /contact', async () => {
  const response = await server.http.get('/contact').expect('Content-Type', /html/);

  expect(response.text).toContain(`href="mailto:${CONTACT_EMAIL}"`);
});
