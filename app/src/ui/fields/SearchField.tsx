import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../Button.tsx';
import { Icon } from '../Icon.tsx';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens.ts';
import { TextBox, type TextFieldProps } from './TextField.tsx';

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
}: Pick<TextFieldProps, 'label' | 'value' | 'onChange' | 'autoFocus'>): ReactElement {
  return (
    <View style={styles.container}>
      <TextBox
        label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        autoFocus={autoFocus}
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
