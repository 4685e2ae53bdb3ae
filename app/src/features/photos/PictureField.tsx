import { toBase64 } from '@exodus/bytes/base64.js';
import type { PictureValue } from '@regulars/core/photos/photo.ts';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { Button, IconButton } from '../../ui/Button.tsx';
import { CircledIcon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { radius } from '../../ui/theme/tokens.ts';
import { PhotoImage } from './PhotoImage.tsx';
import { usePhotoPicker } from './use-photo-picker.tsx';

const PREVIEW_SIZE = 64;
const APPEARANCES = {
  avatar: { noun: 'photo', icon: 'account-outline', borderRadius: radius.pill, contentFit: 'cover' },
  logo: { noun: 'logo', icon: 'storefront-outline', borderRadius: radius.card, contentFit: 'contain' },
} as const;

interface PictureFieldProps {
  kind: keyof typeof APPEARANCES;
  value: PictureValue;
  onChange: (value: PictureValue) => void;
}

const PicturePreview = memo(function PicturePreview({ kind, value }: Omit<PictureFieldProps, 'onChange'>) {
  const { icon, borderRadius, contentFit } = APPEARANCES[kind];
  const imageProps = { contentFit, style: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius } };
  if (value === null) return <CircledIcon name={icon} size={PREVIEW_SIZE} tone="neutral" />;
  if (typeof value === 'string') return <PhotoImage {...imageProps} photoId={value} variant="thumbnail" />;
  const uri = `data:image/jpeg;base64,${toBase64(value.thumbnail)}`;
  return <Image {...imageProps} source={{ uri }} cachePolicy="none" accessibilityLabel="" />;
});

/** A new picture stays in memory until the form saves it with `writeWithAvatar` or `writeWithLogo`. */
export function PictureField({ kind, value, onChange }: PictureFieldProps): ReactElement {
  const { noun } = APPEARANCES[kind];
  const picker = usePhotoPicker(kind, async ([photo]) => {
    if (photo) onChange(await photo.encode());
  });
  return (
    <Row gap="md">
      <PicturePreview kind={kind} value={value} />
      <Column fill align="flex-start">
        <Button
          isCompact
          variant="tonal"
          label={value ? `Change ${noun}` : `Add ${noun}`}
          isPending={picker.isPending}
          onPress={picker.openSheet}
        />
      </Column>
      {value !== null && (
        <IconButton icon="trash-can-outline" color="softText" label={`Remove ${noun}`} onPress={() => onChange(null)} />
      )}
      {picker.sheet}
    </Row>
  );
}
