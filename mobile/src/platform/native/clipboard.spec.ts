import { buildEmitterModule, loadAdapter } from '../../../test/native/load-adapter';

it.each([
  ['Booking K7Q2XM', 'Booking K7Q2XM'],
  ['null', ''],
])('reads the native text %p as %p', async (nativeText, expected) => {
  const RNCClipboard = buildEmitterModule({ getString: async () => nativeText });
  const { clipboard } = loadAdapter('clipboard', {
    os: 'android',
    nativeModules: { RNCClipboard },
  });

  expect(await clipboard.readText()).toBe(expected);
});
