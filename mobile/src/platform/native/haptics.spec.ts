import { loadAdapter } from '../../../test/native/load-adapter';

it('triggers feedback without overriding the system setting', () => {
  const RNHapticFeedback = { trigger: jest.fn() };
  const { haptics } = loadAdapter('haptics', { nativeModules: { RNHapticFeedback } });

  haptics.triggerFeedback('success');

  expect(RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'notificationSuccess',
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
