import { drizzle } from 'drizzle-orm/node-postgres';
import { runDatabaseCommand } from '../database/run-database-command.ts';
import { runWithClient } from '../database/run-with-client.ts';
import { renderHtml } from '../html/render-document.ts';
import { buildReviewPage } from './report-documents.ts';
import { listReports } from './report-queries.ts';

await runDatabaseCommand(async (databaseUrl) => {
  const reports = await runWithClient(databaseUrl, (client) => listReports(drizzle(client)));
  return renderHtml(buildReviewPage(reports));
});
