import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MapView } from './MapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const CASTLE = { id: 'castle', title: 'Castle', color: 'red', lat: 38.71, lng: -9.13 };
const TOWER = { id: 'tower', title: 'Tower', color: 'blue', lat: 38.69, lng: -9.21 };

function renderMap(props) {
  const fitToCoordinates = jest.fn();
  const animateCamera = jest.fn();
  const buildMap = (overrides) => (
    <MapView pins={[CASTLE]} routes={[]} initialCenter={null} {...props} {...overrides} />
  );
  render(buildMap(), { createNodeMock: () => ({ fitToCoordinates, animateCamera }) });
  const map = screen.getByTestId('map-view');
  fireEvent(map, 'layout', { nativeEvent: { layout: { height: 600 } } });
  return {
    map,
    fitToCoordinates,
    animateCamera,
    setPins: (pins) => screen.rerender(buildMap({ pins })),
  };
}

it('fits the camera only once the map is ready', () => {
  const { map, fitToCoordinates } = renderMap({ pins: [CASTLE, TOWER] });
  expect(fitToCoordinates).not.toHaveBeenCalled();

  fireEvent(map, 'mapReady');

  expect(fitToCoordinates.mock.lastCall[0]).toContainEqual({ latitude: 38.69, longitude: -9.21 });
});

it('leaves a distant pin out of the fit', () => {
  const { map, fitToCoordinates } = renderMap({ pins: [{ ...TOWER, isDistant: true }, CASTLE] });

  fireEvent(map, 'mapReady');

  const longitudes = fitToCoordinates.mock.lastCall[0].map(({ longitude }) => longitude);
  expect(longitudes).not.toContain(TOWER.lng);
});

it('leaves space for the pins in a map that is shorter than its bottom inset', () => {
  const { map, fitToCoordinates } = renderMap({ bottomInset: 180 });
  fireEvent(map, 'layout', { nativeEvent: { layout: { height: 150 } } });

  fireEvent(map, 'mapReady');

  const { top, bottom } = fitToCoordinates.mock.lastCall[1].edgePadding;
  expect(top + bottom + map.props.mapPadding.bottom).toBeLessThan(150);
});

it('never fits an empty list, which crashes on Android', () => {
  const { map, fitToCoordinates } = renderMap({ pins: [] });

  fireEvent(map, 'mapReady');

  expect(fitToCoordinates).not.toHaveBeenCalled();
});

it.each([
  ['is added', [CASTLE, TOWER], 2],
  ['is renamed', [{ ...CASTLE, title: 'Castelo' }], 1],
])('refits only for a new set of pins: a pin %s', (_description, pins, expectedFitCount) => {
  const { map, fitToCoordinates, setPins } = renderMap();
  fireEvent(map, 'mapReady');

  setPins(pins);

  expect(fitToCoordinates).toHaveBeenCalledTimes(expectedFitCount);
});

it.each([
  ['press', 'press', [[{ lat: 1, lng: 2 }]]],
  ['poiClick', undefined, [[{ lat: 1, lng: 2 }]]],
  ['press', 'marker-press', []],
])(
  'for the event %s with action %p, calls onMapPress with %j',
  (eventName, action, expectedCalls) => {
    const onMapPress = jest.fn();
    const { map } = renderMap({ onMapPress });

    fireEvent(map, eventName, {
      nativeEvent: { action, coordinate: { latitude: 1, longitude: 2 } },
    });

    expect(onMapPress.mock.calls).toEqual(expectedCalls);
  },
);

it('moves to a newly selected pin without changing the zoom', () => {
  const { map, animateCamera, setPins } = renderMap({
    pins: [{ ...CASTLE, isSelected: true }, TOWER],
  });
  fireEvent(map, 'mapReady');

  setPins([CASTLE, { ...TOWER, isSelected: true }]);

  expect(animateCamera.mock.calls).toEqual([[{ center: { latitude: 38.69, longitude: -9.21 } }]]);
});

it('draws the selected pin above the others', () => {
  renderMap({ pins: [{ ...CASTLE, isSelected: true }, TOWER] });

  const [selectedMarker, otherMarker] = screen.UNSAFE_getAllByType('Marker');

  expect(selectedMarker.props.zIndex).toBeGreaterThan(otherMarker.props.zIndex);
});

it('stops redrawing a marker soon after it appears', () => {
  jest.useFakeTimers();
  renderMap({ pins: [{ ...CASTLE, marker: <></> }] });
  const isTracking = () => screen.UNSAFE_getByType('Marker').props.tracksViewChanges;
  expect(isTracking()).toBe(true);

  act(() => jest.runOnlyPendingTimers());

  expect(isTracking()).toBe(false);
});
