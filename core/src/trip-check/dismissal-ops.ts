import {
  buildCreateOp,
  buildDeleteOp,
  listLiveRecords,
  type TripState,
} from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import type { Op } from '../schemas/index.ts';
import { listIssueDegrees, listIssueKeys } from './issue-keys.ts';
import type { TripIssue } from './trip-issue.ts';

/** Hides `issue` from every member until it gets worse. */
export function buildDismissIssueOps(state: TripState, issue: TripIssue): Op[] {
  return listIssueDegrees(issue).map((degree) =>
    buildCreateOp(state, 'issueDismissal', createId(), degree),
  );
}

/** Deletes every dismissal of `issue`; two members who were offline may each have made one. */
export function buildRestoreIssueOps(state: TripState, issue: TripIssue): Op[] {
  const issueKeys = new Set(listIssueKeys(issue));
  return listLiveRecords(state.issueDismissal)
    .filter(({ issueKey }) => issueKeys.has(issueKey))
    .map(({ id }) => buildDeleteOp(state, 'issueDismissal', id));
}
