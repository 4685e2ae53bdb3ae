import { useState, type ReactElement } from 'react';
import { FlatList, View, type LayoutRectangle } from 'react-native';
import { PhotoImage } from './PhotoImage.tsx';

interface PhotoPagerProps {
  photoIds: string[];
  selectedId: string;
  onSelect: (photoId: string) => void;
}

function Pages({ photoIds, selectedId, onSelect, size }: PhotoPagerProps & { size: LayoutRectangle }): ReactElement {
  const { width, height } = size;
  const [initialIndex] = useState(photoIds.indexOf(selectedId));
  return (
    <FlatList
      horizontal
      pagingEnabled
      role="group"
      aria-label="Photos"
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      data={photoIds}
      keyExtractor={(photoId) => photoId}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photoIds, index) => ({ index, length: width, offset: width * index })}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        const visibleId = photoIds[Math.round(contentOffset.x / layoutMeasurement.width)];
        if (visibleId && visibleId !== selectedId) onSelect(visibleId);
      }}
      renderItem={({ item }) => (
        <PhotoImage photoId={item} variant="original" contentFit="contain" style={{ width, height }} />
      )}
    />
  );
}

/** Fills its parent with one photo. A swipe moves to the next. */
export function PhotoPager(props: PhotoPagerProps): ReactElement {
  const [size, setSize] = useState<LayoutRectangle>();
  return (
    <View
      style={{ flex: 1 }}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize(layout);
      }}
    >
      {/* Page offsets depend on the width and the photo count, so a change remounts at the selected photo. */}
      {size && <Pages key={`${size.width}:${props.photoIds.length}`} {...props} size={size} />}
    </View>
  );
}
