import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text.tsx';
import { useColors } from './theme/ThemeProvider.tsx';
import { radius, spacing, tones, type Tone } from './theme/tokens.ts';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <View
      style={{ backgroundColor, borderRadius: radius.pill, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs }}
    >
      <Text variant="smallStrong" color={tones[tone].foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}
