export * from './apply-cards.ts';
export { findCardBlocker, getCardDate, type CardBlocker } from './card-blocker.ts';
export * from './guide-messages.ts';
export * from './proposal-reviewer.ts';
export * from './proposal.ts';
export { getReferenceKey } from './resolve-reference.ts';
export { projectRoute } from './selection-ops.ts';
export * from './validate-proposals.ts';
