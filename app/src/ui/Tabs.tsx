import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme/ThemeProvider.tsx';
import { Touchable } from './Touchable.tsx';

interface TabsProps<Label extends string> {
  labels: readonly Label[];
  selectedLabel: Label;
  onSelect: (label: Label) => void;
}

export function Tabs<Label extends string>({ labels, selectedLabel, onSelect }: TabsProps<Label>): ReactElement {
  const colors = useColors();
  return (
    <Row role="tablist" style={{ borderBottomWidth: 1, borderColor: colors.line }}>
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(label)}
            style={[styles.tab, isSelected && { borderColor: colors.accent }]}
          >
            <Text
              variant={isSelected ? 'label' : 'caption'}
              color={isSelected ? 'accent' : 'softText'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
