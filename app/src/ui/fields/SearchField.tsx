import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../Button.tsx';
import { Icon } from '../Icon.tsx';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens.ts';
import type { FieldProps } from './FieldFrame.tsx';
import { TextBox } from './TextField.tsx';

export function SearchField({
  label,
  value,
  onChange,
}: Pick<FieldProps<string>, 'label' | 'value' | 'onChange'>): ReactElement {
  return (
    <View style={styles.container}>
      <TextBox
        label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color="softText" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon="close" label="Clear search" color="softText" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { borderRadius: radius.pill, paddingHorizontal: MIN_TARGET_SIZE },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
});
