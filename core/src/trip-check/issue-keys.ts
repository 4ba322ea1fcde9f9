import type { TripIssue } from './trip-issue.ts';

/** How bad one part of an issue was at some time. */
export interface IssueDegree {
  issueKey: string;
  excessMinutes: number;
}

/** A run of nights has a key per night, so that covering some of them leaves no new issue. */
export function listIssueKeys(issue: TripIssue): string[] {
  return issue.kind === 'no_lodging'
    ? issue.nights.map(({ id }) => `no_lodging:${id}`)
    : [issue.id];
}

export function listIssueDegrees(issue: TripIssue): IssueDegree[] {
  return listIssueKeys(issue).map((issueKey) => ({ issueKey, excessMinutes: issue.excessMinutes }));
}

/** Returns the `issues` that `degrees` lack, or have to a lesser degree. */
export function listIssuesExceeding(
  degrees: readonly IssueDegree[],
  issues: readonly TripIssue[],
): TripIssue[] {
  const excessMinutesByKey = new Map<string, number>();
  for (const { issueKey, excessMinutes } of degrees) {
    excessMinutesByKey.set(
      issueKey,
      Math.max(excessMinutes, excessMinutesByKey.get(issueKey) ?? 0),
    );
  }
  return issues.filter((issue) =>
    listIssueKeys(issue).some((key) => issue.excessMinutes > (excessMinutesByKey.get(key) ?? -1)),
  );
}
