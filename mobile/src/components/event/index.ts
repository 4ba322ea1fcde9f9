export * from './event-icons';
export * from './EventRow';
