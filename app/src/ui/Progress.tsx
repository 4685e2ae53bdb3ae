import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme/ThemeProvider.tsx';
import { radius, spacing } from './theme/tokens.ts';

interface ProgressProps {
  label: string;
  /** From 0 to 1. Omit it for work of unknown length. */
  fraction?: number;
}

export function Progress({ label, fraction }: ProgressProps): ReactElement {
  const colors = useColors();
  const caption = (
    <Text variant="caption" color="softText">
      {label}
    </Text>
  );
  if (fraction === undefined) {
    return (
      <Row accessible role="progressbar" aria-label={label} gap="md" justify="center" style={{ padding: spacing.lg }}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        {caption}
      </Row>
    );
  }
  const percent = Math.round(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="sm"
    >
      <View style={{ borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.line }}>
        <View style={{ height: spacing.sm, width: `${percent}%`, backgroundColor: colors.accent }} />
      </View>
      {caption}
    </Column>
  );
}
