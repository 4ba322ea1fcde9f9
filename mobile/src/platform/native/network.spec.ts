import { buildEmitterModule, flushPromises, loadAdapter } from '../../../test/native/load-adapter';

async function subscribeWithState(isConnected) {
  const RNCNetInfo = buildEmitterModule({
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected }),
  });
  const listener = jest.fn();
  loadAdapter('network', { nativeModules: { RNCNetInfo } })
    .createNetworkService()
    .subscribeToStatus(listener);
  await flushPromises();
  return listener;
}

beforeEach(() =>
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request')),
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as isOnline %p', async (isConnected, expected) => {
  expect(await subscribeWithState(isConnected)).toHaveBeenLastCalledWith(expected);
});

it('sends no reachability request', async () => {
  await subscribeWithState(true);

  expect(fetch).not.toHaveBeenCalled();
});
