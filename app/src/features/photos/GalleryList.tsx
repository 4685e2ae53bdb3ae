import { listClientPhotos, type PhotoListItem } from '@regulars/book/photos/photo-queries.ts';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { FAB_CLEARANCE } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { AddPhotosTile, PhotoTile } from './PhotoTile.tsx';
import { useAddPhotos } from './use-add-photos.ts';
import type { PhotoPickerControl } from './use-photo-picker.tsx';

const COLUMN_COUNT = 3;
const CELL_PADDING = spacing.xs;
const ADD_CELL = 'add';

type Cell = PhotoListItem | typeof ADD_CELL;

interface GalleryListProps extends PropsWithChildren {
  clientId: string;
  isGalleryVisible: boolean;
}

function EmptyGallery({ picker }: { picker: PhotoPickerControl }): ReactElement {
  return (
    <Card>
      <Text color="softText">Keep photos of your work here. They stay private until you share one.</Text>
      <Button
        isCompact
        variant="tonal"
        icon="camera-plus-outline"
        label="Add photos"
        isPending={picker.isPending}
        onPress={picker.openSheet}
      />
    </Card>
  );
}

/**
 * The scrolling body of Client detail: `children`, then the virtualized grid of the client's photos.
 * It stays mounted on every tab, so changing tabs keeps the scroll position and the screen reader's focus.
 */
export function GalleryList({ clientId, isGalleryVisible, children }: GalleryListProps): ReactElement {
  const photos = useBookQuery(listClientPhotos, clientId);
  const picker = useAddPhotos({ clientId });
  const cells: Cell[] = isGalleryVisible && photos?.length ? [ADD_CELL, ...photos] : [];

  return (
    <>
      <ScreenList
        data={cells}
        numColumns={COLUMN_COUNT}
        keyExtractor={(cell) => (cell === ADD_CELL ? cell : cell.id)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            {children}
            {isGalleryVisible && photos?.length === 0 && <EmptyGallery picker={picker} />}
          </Column>
        }
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            {item === ADD_CELL ? <AddPhotosTile picker={picker} /> : <PhotoTile photo={item} index={index - 1} />}
          </View>
        )}
      />
      {picker.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: FAB_CLEARANCE },
  header: { padding: CELL_PADDING, paddingBottom: spacing.lg - CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
