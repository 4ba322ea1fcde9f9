import { useLayoutEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { MIN_TOUCH_SIZE } from '../theme';

export interface TouchPoint {
  pageX: number;
  pageY: number;
}

/** Both platforms count two taps within about 300 ms as a double tap. */
const GUARD_DURATION_MS = 400;

const useGuardedPoint = create<{ point: TouchPoint | null }>(() => ({ point: null }));
let guardTimer: ReturnType<typeof setTimeout> | undefined;

/** Makes every `DoubleTapGuard` absorb the touches around `point` for `GUARD_DURATION_MS`. */
export function guardTouchPoint(point: TouchPoint): void {
  clearTimeout(guardTimer);
  useGuardedPoint.setState({ point });
  guardTimer = setTimeout(() => useGuardedPoint.setState({ point: null }), GUARD_DURATION_MS);
}

function TouchBlocker({ pageX, pageY }: TouchPoint): ReactElement {
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const [origin, setOrigin] = useState({ left: 0, top: 0 });

  useLayoutEffect(() => {
    containerRef.current?.measure((_x, _y, _width, _height, left, top) => setOrigin({ left, top }));
  }, []);

  return (
    <View ref={containerRef} aria-hidden collapsable={false} style={styles.container}>
      <View
        collapsable={false}
        style={[styles.blocker, { left: pageX - origin.left, top: pageY - origin.top }]}
        onStartShouldSetResponder={() => true}
      />
    </View>
  );
}

/**
 * Absorbs the second tap of a double tap, which would otherwise reach the row, sheet or screen that
 * the first tap moved under the finger. It is the last child of every screen and sheet.
 */
export function DoubleTapGuard(): ReactElement | null {
  const { point } = useGuardedPoint();
  return point && <TouchBlocker {...point} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  blocker: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    // On Android, Gesture Handler's hit test passes through a view that has no background.
    backgroundColor: '#00000001',
  },
});
