import { formatEmail } from './text';

it.each([
  ['sam@example.com', ['sam', '@example.com']],
  ['sam.lee@mail.example.com', ['sam', '.lee', '@mail', '.example.com']],
])('lets %s wrap into %j', (email, expectedParts) => {
  expect(formatEmail(email).split('\u200b')).toEqual(expectedParts);
});
