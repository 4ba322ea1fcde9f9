import DraggableSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, RADII, SPACING, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface SheetPanelProps {
  isOpen: boolean;
  title: string;
  /** `content` is as tall as its children and scrolls them; `full` is for a list that scrolls itself. */
  height?: 'content' | 'full';
  /** The user asks to close the sheet. If it stays open, it returns from where they dragged it. */
  onClose: () => void;
  /** Mounted only while the sheet is visible. */
  children: ReactNode;
}

/** The default easing starts slowly, and keeps the sheet out of sight for three frames. */
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.exp) };
const FULL_SNAP_POINTS = ['100%'];
/** A shorter movement is a press, and a sideways one belongs to the content. */
const DRAG_THRESHOLDS: [number, number] = [-10, 10];

/** The library passes no props of ours to `SheetHeader`. */
const HeaderContext = createContext({ title: '', onClose: () => {} });

function SheetHeader(): ReactElement {
  const { title, onClose } = useContext(HeaderContext);
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.grabber, { backgroundColor: colors.textSecondary }]} />
      <Row style={styles.header}>
        <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
    </>
  );
}

/** The part of a `BottomSheet` that follows the finger. A `full` one is dragged by its header. */
export function SheetPanel(props: SheetPanelProps): ReactElement {
  const { isOpen, title, height = 'content', onClose, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<DraggableSheet>(null);
  const [dismissalCount, setDismissalCount] = useState(0);
  const [containerHeight, setContainerHeight] = useState<number>();
  const topInset = insets.top + SPACING.xl;
  const isFull = height === 'full';
  // Until the library has measured the sheet, an unbounded list would mount all of its rows.
  const maxHeight = useWindowDimensions().height;
  const bodyStyle = [styles.body, { paddingBottom: insets.bottom + SPACING.lg }];

  useEffect(() => {
    if (isOpen && dismissalCount > 0) {
      sheetRef.current?.expand();
    }
  }, [isOpen, dismissalCount]);

  return (
    <HeaderContext value={{ title, onClose }}>
      <View
        style={styles.container}
        onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
      >
        <DraggableSheet
          ref={sheetRef}
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          topInset={topInset}
          // The library's `setToPosition` ignores position 0, so a sheet that filled the space above
          // the keyboard would stay behind the keyboard.
          maxDynamicContentSize={containerHeight && containerHeight - topInset - 1}
          snapPoints={isFull ? FULL_SNAP_POINTS : undefined}
          enableDynamicSizing={!isFull}
          enableContentPanningGesture={!isFull}
          enableOverDrag={false}
          enablePanDownToClose
          activeOffsetY={DRAG_THRESHOLDS}
          failOffsetX={DRAG_THRESHOLDS}
          animationConfigs={ANIMATION_CONFIG}
          handleComponent={SheetHeader}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: colors.background }]}
          onClose={() => {
            onClose();
            setDismissalCount((count) => count + 1);
          }}
        >
          {isFull ? (
            <Stack isFlexible style={[bodyStyle, { maxHeight }]}>
              {children}
            </Stack>
          ) : (
            <BottomSheetScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={bodyStyle}
            >
              {children}
            </BottomSheetScrollView>
          )}
        </DraggableSheet>
      </View>
    </HeaderContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  sheet: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    opacity: 0.4,
  },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  title: { flex: 1, minWidth: 0 },
  body: { rowGap: SPACING.md, paddingHorizontal: SPACING.lg },
});
