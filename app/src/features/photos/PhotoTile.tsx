import type { PhotoListItem } from '@regulars/book/photos/photo-queries.ts';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { radius, spacing } from '../../ui/theme/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { PhotoImage } from './PhotoImage.tsx';
import type { PhotoPickerControl } from './use-photo-picker.tsx';

type TileProps = Pick<ViewProps, 'style'>;

/** A square thumbnail that opens the full view. */
export function PhotoTile({ photo, index, style }: TileProps & { photo: PhotoListItem; index: number }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={[`Photo ${index + 1}`, photo.caption].filter(Boolean).join(': ')}
      onPress={() => navigation.navigate('GalleryPhoto', { photoId: photo.id })}
      style={style}
    >
      <PhotoImage photoId={photo.id} variant="thumbnail" style={styles.tile} />
    </Touchable>
  );
}

export function AddPhotosTile({ picker, style }: TileProps & { picker: PhotoPickerControl }): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label="Add photos"
      aria-busy={picker.isPending}
      onPress={picker.openSheet}
      style={[styles.tile, styles.addTile, { backgroundColor: colors.accentTint }, style]}
    >
      {picker.isPending ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="camera-plus-outline" color="accent" />
      )}
      <Text variant="smallStrong" color="accent" isCentered maxFontSizeMultiplier={1.3}>
        Add photos
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: radius.small },
  addTile: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
