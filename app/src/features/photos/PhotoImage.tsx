import type { PhotoVariant } from '@regulars/book/photos/photo-paths.ts';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { usePhotoUri } from './use-photo-uri.ts';

interface PhotoImageProps {
  photoId: string;
  variant: PhotoVariant;
  /** Must give the view a size. */
  style: ViewProps['style'];
  contentFit?: 'cover' | 'contain';
  /** Shown until sync has downloaded the file. The default is a cloud icon. */
  fallback?: ReactNode;
}

/** The image is decorative. The control that contains it provides the accessible name. */
export function PhotoImage({ photoId, variant, style, contentFit = 'cover', fallback }: PhotoImageProps): ReactElement {
  const backgroundColor = useColors().neutralTint;
  const uri = usePhotoUri(photoId, variant);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      {uri === null ? (
        (fallback ?? <Icon name="cloud-download-outline" color="softText" />)
      ) : (
        // A disk cache would keep a copy of a deleted photo.
        <Image
          source={uri ? { uri } : null}
          recyclingKey={photoId}
          cachePolicy="memory"
          contentFit={contentFit}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
