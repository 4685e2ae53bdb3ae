import { getInitials, type ClientName } from '@regulars/core/clients/client-name.ts';
import type { ReactElement } from 'react';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';

interface ClientAvatarProps {
  client: ClientName & { avatarPhotoId: string | null };
  isLarge?: boolean;
}

export function ClientAvatar({ client, isLarge }: ClientAvatarProps): ReactElement {
  const backgroundColor = useColors().accentTint;
  const size = isLarge ? 64 : 44;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden', backgroundColor }}
    >
      <Text variant={isLarge ? 'title' : 'label'} color="accent" allowFontScaling={false}>
        {getInitials(client)}
      </Text>
    </Column>
  );
}
