import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme/ThemeProvider.tsx';
import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from './theme/tokens.ts';

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
