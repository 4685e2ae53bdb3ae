import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme/ThemeProvider.tsx';
import { MIN_TARGET_SIZE, radius, spacing } from './theme/tokens.ts';
import { Touchable } from './Touchable.tsx';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A row of mutually exclusive options that share its width. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.accentTint, borderColor: colors.accent };
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: colors.neutralTint }]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && selectedStyle]}
        >
          <Text variant="label" color={option === value ? 'accent' : 'text'} isCentered maxFontSizeMultiplier={1.3}>
            {optionLabels[option]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
});
