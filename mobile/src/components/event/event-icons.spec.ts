import { CONNECTION_MODE_ICONS, getEventIcon } from './event-icons';

it.each([
  ['Drive to Vík', 'car'],
  ['ferry to Hvar', 'ferry'],
  ['Bus to Fes', 'bus'],
  ['Busan to Seoul', 'train'],
])('gives the journey %p the icon of a %s', (title, expectedMode) => {
  expect(getEventIcon({ type: 'transport', title })).toBe(CONNECTION_MODE_ICONS[expectedMode]);
});
