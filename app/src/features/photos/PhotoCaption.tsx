import type { Photo } from '@regulars/book/photos/tables.ts';
import { formatShareCaption } from '@regulars/core/photos/share-caption.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';

/** Shows the caption and tags as they will be shared, and opens their form. */
export function PhotoCaption({ photo: { id, caption, tags } }: { photo: Photo }): ReactElement {
  const navigation = useAppNavigation();
  const hashtags = formatShareCaption({ caption: '', tags });
  const captionText = caption || 'Add a caption';
  const tagsText = hashtags || 'Tags are shared as hashtags';
  return (
    <Card
      aria-label={`Edit caption and tags: ${captionText} ${tagsText}`}
      onPress={() => navigation.navigate('PhotoForm', { photoId: id })}
      style={styles.card}
    >
      <Column fill>
        <Text numberOfLines={3}>{captionText}</Text>
        <Text variant={hashtags ? 'label' : 'caption'} color={hashtags ? 'accent' : 'softText'} numberOfLines={2}>
          {tagsText}
        </Text>
      </Column>
      <Icon name="pencil-outline" color="softText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    paddingVertical: spacing.md,
  },
});
