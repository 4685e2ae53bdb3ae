import type { PhotoChoice } from '@regulars/book/website/website-draft.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { radius, spacing } from '../../ui/theme/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { PhotoImage } from '../photos/PhotoImage.tsx';

interface PhotoChoiceTileProps {
  photo: PhotoChoice;
  /** The index among the chosen photos, or -1. */
  selectionIndex: number;
  onPress: () => void;
}

export function PhotoChoiceTile({ photo, selectionIndex, onPress }: PhotoChoiceTileProps): ReactElement {
  const colors = useColors();
  const isSelected = selectionIndex >= 0;
  const clientName = formatClientName(photo);
  const markerColors = { borderColor: colors.card, backgroundColor: isSelected ? colors.accent : colors.backdrop };
  return (
    <Touchable
      role="checkbox"
      aria-label={`Photo of ${clientName}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <PhotoImage photoId={photo.id} variant="thumbnail" style={styles.image} />
      <View style={[styles.marker, markerColors]}>
        {isSelected && (
          <Text variant="smallStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
            {selectionIndex === 0 ? 'Cover' : selectionIndex + 1}
          </Text>
        )}
      </View>
      <Text variant="small" color="softText" numberOfLines={1}>
        {clientName}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.xs, gap: spacing.xs },
  // The website crops photos to the same ratio.
  image: { aspectRatio: 4 / 5, borderRadius: radius.small },
  marker: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
