import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Touchable } from '../../components';
import type { MediaItem } from '../../media/media-items';
import { useMediaActions } from '../media/useMediaActions';
import { PhotoImage } from './PhotoImage';

interface PhotoPagerProps {
  photos: MediaItem[];
  index: number;
  /** The width of a page. Remount the pager when it changes. */
  width: number;
  onIndexChange: (index: number) => void;
}

/** Shows one photo at a time. A tap opens it in the system's viewer, which can zoom. */
export function PhotoPager({ photos, index, width, onIndexChange }: PhotoPagerProps): ReactElement {
  const { openItem } = useMediaActions();
  const list = useRef<FlatList<MediaItem>>(null);
  const visibleIndex = useRef(index);
  const [initialIndex] = useState(index);
  const [height, setHeight] = useState(0);

  // `index` also changes by the arrow buttons, and when a companion adds or deletes a photo.
  useEffect(() => {
    if (index !== visibleIndex.current) {
      visibleIndex.current = index;
      list.current?.scrollToIndex({ index, animated: false });
    }
  }, [index]);

  function handleScroll(offset: number): void {
    const scrolledIndex = Math.round(offset / width);
    if (scrolledIndex !== visibleIndex.current && photos[scrolledIndex]) {
      visibleIndex.current = scrolledIndex;
      onIndexChange(scrolledIndex);
    }
  }

  return (
    <FlatList
      ref={list}
      testID="photo-pager"
      data={photos}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photos, itemIndex) => ({
        index: itemIndex,
        length: width,
        offset: width * itemIndex,
      })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      renderItem={({ item, index: itemIndex }) => (
        <Touchable
          aria-label="Open at full size"
          aria-hidden={itemIndex !== index}
          style={{ width, height }}
          onPress={() => openItem(item)}
        >
          <PhotoImage photo={item} variant="full" resizeMode="contain" />
        </Touchable>
      )}
    />
  );
}
