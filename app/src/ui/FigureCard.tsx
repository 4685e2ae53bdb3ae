import type { ReactElement } from 'react';
import { Card } from './Card.tsx';
import { Text } from './Text.tsx';
import { spacing } from './theme/tokens.ts';

/** Reversed, so that the figure is on top while the text keeps the order of the accessible name. */
const CARD_STYLE = {
  flex: 1,
  flexDirection: 'column-reverse',
  justifyContent: 'flex-end',
  gap: 0,
  padding: spacing.md,
} as const;

interface FigureCardProps {
  label: string;
  figure: string;
  onPress: () => void;
}

/** A large number with its label. It shares the width of a `Row` with its siblings. */
export function FigureCard({ label, figure, onPress }: FigureCardProps): ReactElement {
  return (
    <Card aria-label={`${label}: ${figure}`} onPress={onPress} style={CARD_STYLE}>
      <Text variant="caption" color="softText" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text
        variant={figure.length > 4 ? 'title' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ lineHeight: 36 }}
      >
        {figure}
      </Text>
    </Card>
  );
}
