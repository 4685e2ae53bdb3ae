import { chunk, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { useColors } from '../theme/ThemeProvider.tsx';
import { MIN_TARGET_SIZE, radius } from '../theme/tokens.ts';
import { Touchable } from '../Touchable.tsx';
import type { FieldProps } from './FieldFrame.tsx';

interface OptionGridProps<Value> extends Pick<FieldProps<Value>, 'label' | 'value' | 'onChange'> {
  options: Value[];
  formatOption: (option: Value) => string;
  columnCount: number;
}

/** A radio group of short options in equal cells, for use inside a `FieldFrame`. */
export function OptionGrid<Value extends string | number>({
  label,
  value,
  onChange,
  options,
  formatOption,
  columnCount,
}: OptionGridProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <Column role="radiogroup" aria-label={label} gap="xs">
      {chunk(options, columnCount).map((rowOptions) => (
        <Row key={rowOptions[0]} gap="xs" align="stretch">
          {rowOptions.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === value}
              onPress={() => onChange(option)}
              style={[styles.cell, { backgroundColor: option === value ? colors.accent : colors.neutralTint }]}
            >
              <Text
                variant="smallStrong"
                color={option === value ? 'onAccent' : 'text'}
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {formatOption(option)}
              </Text>
            </Touchable>
          ))}
          {range(rowOptions.length, columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.cell} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderRadius: radius.small },
});
