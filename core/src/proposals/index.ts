export * from './proposal.ts';
export * from './guide-messages.ts';
