export * from './CardButton';
export * from './DayStrip';
export * from './event-icons';
export * from './EventRow';
export * from './MoveList';
export * from './useTimeColumnWidth';
