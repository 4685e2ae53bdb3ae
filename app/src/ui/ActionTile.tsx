import type { ReactElement } from 'react';
import { Card } from './Card.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { spacing } from './theme/tokens.ts';

interface ActionTileProps {
  label: string;
  accessibleName?: string;
  icon: IconName;
  onPress: () => void;
}

/** An icon above its label. It shares the width of a `Row` with its siblings. */
export function ActionTile({ label, accessibleName = label, icon, onPress }: ActionTileProps): ReactElement {
  return (
    <Card
      aria-label={accessibleName}
      onPress={onPress}
      style={{
        flex: 1,
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.md,
      }}
    >
      <Icon name={icon} color="accent" />
      <Text variant="smallStrong" color="accent" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Card>
  );
}
