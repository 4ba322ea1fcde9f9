// The phone words codes with these functions. They are in core because the server needs the same
// sentences: for the guide's model, for a version 1 app's proposals, and for a trip's links.
export * from './describe-blocker-notice.ts';
export * from './describe-card-notice.ts';
export * from './describe-fix.ts';
export * from './describe-issue.ts';
export * from './describe-reply.ts';
export * from './guide-prompts.ts';
export * from './text-formatters.ts';
export * from './join-button.ts';
export * from './describe-entry.ts';
export * from './describe-places.ts';
export * from './event-boundaries.ts';
