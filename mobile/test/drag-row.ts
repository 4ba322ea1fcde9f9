import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SortableRows } from '../src/components';
import { flushUpdates } from './render-app';

const ROW_HEIGHT = 100;
const FRAME_DURATION_MS = 17;

// A frame during the drag reads the list's viewport. The pointer is far from these edges.
View.prototype.getBoundingClientRect = () => ({ top: -1_000, bottom: 1_000 });

function createElementAt(top: number) {
  return { getBoundingClientRect: () => ({ top, bottom: top + ROW_HEIGHT }) };
}

/**
 * Jest has no layout and no touches, so this gives the rows bounds and calls the gesture. With
 * `isQuick`, the release reaches the callbacks from before the lift, as it can on the UI thread.
 */
export async function dragRow({ listIndex = 0, fromIndex, toIndex, isQuick = false }) {
  const list = screen.UNSAFE_getAllByType(SortableRows)[listIndex];
  const getDetectorProps = () => list.findAllByType(GestureDetector)[0].props;
  getDetectorProps().children.props.ref.current = {
    ...createElementAt(0),
    children: list.props.items.map((_, index) => createElementAt(index * ROW_HEIGHT)),
  };
  const initialConfig = getDetectorProps().gesture.config;
  await act(async () => {
    initialConfig.onActivate({ y: fromIndex * ROW_HEIGHT });
    jest.runAllTicks();
  });
  if (!isQuick) {
    await flushUpdates(FRAME_DURATION_MS);
  }
  const { onUpdate, onDeactivate } = isQuick ? initialConfig : getDetectorProps().gesture.config;
  await act(async () => {
    onUpdate({ translationY: (toIndex - fromIndex) * ROW_HEIGHT, absoluteY: 0 });
    onDeactivate({ canceled: false });
    jest.runAllTicks();
  });
  await flushUpdates();
}
