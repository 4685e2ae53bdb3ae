import { useRef, useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent, type LayoutRectangle } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { PhotoImage } from './PhotoImage.tsx';

const MAX_SCALE = 4;
/** The selected photo and its two neighbors. */
const MOUNTED_PHOTO_COUNT = 3;
const ACCESSIBILITY_ACTIONS = [
  { name: 'next', label: 'Next photo' },
  { name: 'previous', label: 'Previous photo' },
];

function MissingPhoto(): ReactElement {
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Not on this phone yet"
      message="It shows once you’re online and the phone it was added on has uploaded it."
    />
  );
}

interface PhotoPagerProps {
  photoIds: string[];
  selectedId: string;
  onSelect: (photoId: string) => void;
}

/** Fills its parent with one photo. A swipe moves to the next, and a pinch or a double tap zooms. */
export function PhotoPager({ photoIds, selectedId, onSelect }: PhotoPagerProps): ReactElement {
  const galleryRef = useRef<GalleryRefType>(null);
  const reportedIdRef = useRef(selectedId);
  const [size, setSize] = useState<Pick<LayoutRectangle, 'width' | 'height'>>();
  const selectedIndex = photoIds.indexOf(selectedId);

  /** On a phone, Gallery calls this after every render, so reporting an unchanged photo would loop for ever. */
  function selectIndex(index: number): void {
    const photoId = photoIds[index];
    if (!photoId || photoId === reportedIdRef.current) return;
    reportedIdRef.current = photoId;
    onSelect(photoId);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    galleryRef.current?.setIndex(selectedIndex + (nativeEvent.actionName === 'next' ? 1 : -1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Photo ${selectedIndex + 1} of ${photoIds.length}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
      style={{ flex: 1 }}
    >
      {size && (
        <Gallery
          // Gallery tracks an index and keeps its first `onIndexChange`, so a change of `photoIds` remounts it.
          key={photoIds.join()}
          ref={galleryRef}
          data={photoIds}
          keyExtractor={(photoId) => photoId}
          initialIndex={selectedIndex}
          windowSize={MOUNTED_PHOTO_COUNT}
          maxScale={MAX_SCALE}
          gap={spacing.sm}
          tapOnEdgeToItem={false}
          onIndexChange={selectIndex}
          renderItem={(photoId) => (
            <PhotoImage
              photoId={photoId}
              variant="original"
              contentFit="contain"
              style={size}
              fallback={<MissingPhoto />}
            />
          )}
        />
      )}
    </View>
  );
}
