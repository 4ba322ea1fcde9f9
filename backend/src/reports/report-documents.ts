import type { ContentReportRequest } from '@daybyday/core';
import type { Block, TextDocument } from '../html/render-document.ts';
import type { ContentReport } from './report-queries.ts';

const UNKNOWN_USER_TEXT = 'a deleted account';

/** Holds no user data, because a mailbox would keep it after the report has expired. */
export function buildReportEmail(
  reportId: string,
  { entity, reason }: ContentReportRequest,
): TextDocument {
  return {
    title: `A ${entity} was reported`,
    blocks: [
      { kind: 'paragraph', text: `Report ${reportId}. Reason: ${reason}.` },
      {
        kind: 'paragraph',
        text: 'To review it, run this on the server: node backend/dist/reports/list-reports.cli.js > reports.html',
      },
    ],
  };
}

function buildReportBlocks(report: ContentReport): Block[] {
  const { id, entity, reason, text, thumbnailBase64, authorEmail, reporterEmail } = report;
  const imageBlocks: Block[] = thumbnailBase64
    ? [
        {
          kind: 'image',
          text: 'The reported photo',
          url: `data:image/jpeg;base64,${thumbnailBase64}`,
        },
      ]
    : [];
  return [
    { kind: 'heading', text: `Reported ${entity}: ${reason}` },
    ...imageBlocks,
    { kind: 'paragraph', text: text ? `“${text}”` : 'No caption.' },
    {
      kind: 'paragraph',
      text: `Added by ${authorEmail ?? UNKNOWN_USER_TEXT}. Reported by ${reporterEmail ?? UNKNOWN_USER_TEXT} on ${report.createdAt.toUTCString()}.`,
    },
    {
      kind: 'paragraph',
      text: `Report ${id}, trip ${report.tripId}, ${entity} ${report.recordId}.`,
    },
  ];
}

/** The page on which the operator reviews `reports`. */
export function buildReviewPage(reports: ContentReport[]): TextDocument {
  return { title: `Reports (${reports.length})`, blocks: reports.flatMap(buildReportBlocks) };
}
