import { getInitials, type ClientName } from '@regulars/core/clients/client-name.ts';
import type { ReactElement } from 'react';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { PhotoImage } from '../photos/PhotoImage.tsx';

interface ClientAvatarProps {
  client: ClientName & { avatarPhotoId: string | null };
  isLarge?: boolean;
}

export function ClientAvatar({ client, isLarge }: ClientAvatarProps): ReactElement {
  const backgroundColor = useColors().accentTint;
  const size = isLarge ? 64 : 44;
  const style = { width: size, height: size, borderRadius: size / 2, backgroundColor };
  const initials = (
    <Text variant={isLarge ? 'title' : 'label'} color="accent" allowFontScaling={false}>
      {getInitials(client)}
    </Text>
  );
  if (client.avatarPhotoId)
    return <PhotoImage photoId={client.avatarPhotoId} variant="thumbnail" fallback={initials} style={style} />;
  return (
    <Column aria-hidden align="center" justify="center" style={style}>
      {initials}
    </Column>
  );
}
