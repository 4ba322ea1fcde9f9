import {
  useContext,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MapRoute } from '../../platform/platform-components';
import { usePlatform } from '../../platform/PlatformContext';
import { SPACING } from '../../theme';
import { Card } from '../Card';
import { BodyInsetContext } from '../screen/useScreenContentStyle';
import { buildPins, getPinId } from './build-pins';
import type { MapItem } from './map-item';
import { MapItemCard, MAX_CARD_TEXT_SCALE } from './MapItemCard';

interface CardMapProps<Item extends MapItem> {
  items: readonly Item[];
  routes?: MapRoute[];
  onOpen: (item: Item) => void;
  /** Adds an About button to each card. Pressing the selected pin calls this, else `onOpen`. */
  onOpenPlace?: (item: Item) => void;
}

const CARD_GAP = SPACING.sm;
/** The visible part of the next card, with the gap before it. */
const PEEK_WIDTH = 36;
const RESERVED_WIDTH = 2 * SPACING.lg + SPACING.sm + PEEK_WIDTH;
const STRIP_HEIGHT = 130;
const NO_ITEMS = [] as const;

/** A map that fills a screen's body, with a strip of cards. The pin and the card select each other. */
export function CardMap<Item extends MapItem>(props: CardMapProps<Item>): ReactElement {
  const { items, routes = [], onOpen, onOpenPlace } = props;
  const { MapView } = usePlatform();
  const marginBottom = useContext(BodyInsetContext);
  const { width, fontScale } = useWindowDimensions();
  const stripRef = useRef<FlatList<Item>>(null);
  // The first item can be outside the fitted area; for example the airport at home.
  const initialIndex = Math.max(
    items.findIndex(({ isDistant }) => !isDistant),
    0,
  );
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const selectedItem = items.at(Math.min(scrolledIndex, items.length - 1));
  // The screen opens before its pins are drawn.
  const pinnedItems = useDeferredValue<readonly Item[]>(items, NO_ITEMS);
  const pins = useMemo(() => buildPins(pinnedItems, selectedItem), [pinnedItems, selectedItem]);
  const cardWidth = width - RESERVED_WIDTH;
  const interval = cardWidth + CARD_GAP;

  function selectIndex(index: number): void {
    setScrolledIndex(index);
    stripRef.current?.scrollToOffset({ offset: index * interval, animated: false });
  }

  const selectInitialItem = useEffectEvent(() => selectIndex(initialIndex));
  const firstItemId = items.at(0)?.id;
  useEffect(() => selectInitialItem(), [firstItemId]);

  /** Repeated presses go through the items that share a pin. */
  function selectPin(pinId: string): void {
    const pinItems = items.filter((item) => getPinId(item) === pinId);
    const nextIndex = pinItems.findIndex((other) => other === selectedItem) + 1;
    const item = pinItems.at(nextIndex) ?? pinItems.at(0);
    if (item && item === selectedItem) {
      (onOpenPlace ?? onOpen)(item);
    } else if (item) {
      selectIndex(items.indexOf(item));
    }
  }

  return (
    <Card padding="none" isFlexible style={[styles.map, { marginBottom }]}>
      <MapView
        pins={pins}
        routes={routes}
        initialCenter={items.at(0)?.place ?? null}
        bottomInset={STRIP_HEIGHT * Math.min(fontScale, MAX_CARD_TEXT_SCALE)}
        onPinPress={selectPin}
      />
      <FlatList
        key={firstItemId}
        ref={stripRef}
        accessibilityLabel="Places on the map"
        data={items}
        horizontal
        keyExtractor={({ id }) => id}
        getItemLayout={(_, index) => ({ index, length: interval, offset: index * interval })}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <MapItemCard
              item={item}
              width={cardWidth}
              onPress={() => onOpen(item)}
              onPressInfo={onOpenPlace && (() => onOpenPlace(item))}
            />
          </View>
        )}
        initialScrollIndex={initialIndex}
        initialNumToRender={2}
        windowSize={5}
        snapToInterval={interval}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.max(Math.round(nativeEvent.contentOffset.x / interval), 0))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
  strip: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  cards: { padding: SPACING.sm, paddingRight: PEEK_WIDTH - CARD_GAP },
  cell: { flexDirection: 'row', flexGrow: 1, paddingRight: CARD_GAP },
});
