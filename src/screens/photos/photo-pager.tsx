import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { Row } from '@/database/record-types';

import { ZoomablePhoto } from './zoomable-photo';

interface PhotoPagerProps {
  photos: Row<'photo'>[];
  index: number;
  label: string;
  width: number;
  height: number;
  onIndexChange(index: number): void;
}

/** Swipes between photos. Remount it when their order or the width changes. */
export function PhotoPager(props: PhotoPagerProps): ReactNode {
  const { photos, index, label, width, height, onIndexChange } = props;
  const listRef = useRef<FlatList<Row<'photo'>>>(null);
  const [initialIndex] = useState(index);
  const scrolledIndex = useRef(index);
  const [zoomedIds, setZoomedIds] = useState<string[]>([]);

  const scrollToIndex = useEffectEvent(() => {
    if (index === scrolledIndex.current) return;
    listRef.current?.scrollToOffset({ offset: index * width, animated: false });
  });
  useEffect(() => scrollToIndex(), [index]);

  function changeZoom(photoId: string, isZoomed: boolean): void {
    const otherIds = zoomedIds.filter((id) => id !== photoId);
    setZoomedIds(isZoomed ? [...otherIds, photoId] : otherIds);
  }

  return (
    <FlatList
      ref={listRef}
      testID="photo-pager"
      data={photos}
      horizontal
      pagingEnabled
      tabIndex={0}
      scrollEnabled={!zoomedIds.some((id) => id === photos[index]?.id)}
      showsHorizontalScrollIndicator={false}
      contentInsetAdjustmentBehavior="never"
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photos, itemIndex) => ({
        index: itemIndex,
        length: width,
        offset: width * itemIndex,
      })}
      onScroll={({ nativeEvent }) => {
        // A rotation resizes the list, and so scrolls it, before `width` follows.
        if (Math.abs(nativeEvent.layoutMeasurement.width - width) > 1) return;
        scrolledIndex.current = Math.round(nativeEvent.contentOffset.x / width);
        onIndexChange(scrolledIndex.current);
      }}
      renderItem={({ item }) => (
        <ZoomablePhoto
          photo={item}
          label={label}
          width={width}
          height={height}
          onZoomChange={(isZoomed) => changeZoom(item.id, isZoomed)}
        />
      )}
    />
  );
}
