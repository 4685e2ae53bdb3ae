import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useColors } from '../theme/ThemeProvider.tsx';
import { MAX_FONT_SCALE, typography } from '../theme/tokens.ts';
import { FieldFrame, inputBoxStyle, type FieldProps } from './FieldFrame.tsx';

/** The number pads of iOS have no Return key. With `enterKeyHint`, they get a toolbar button instead. */
const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', enterKeyHint: 'done' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  integer: { inputMode: 'numeric', enterKeyHint: 'done', selectTextOnFocus: true },
  money: { inputMode: 'decimal', enterKeyHint: 'done', selectTextOnFocus: true },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
  multiline: { multiline: true },
} satisfies Record<string, TextInputProps>;

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies TextInputProps;

export type TextFieldProps = FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    kind?: keyof typeof KEYBOARDS;
    /** Makes the Return key focus the next text input on the screen. */
    hasNextField?: boolean;
    inputRef?: Ref<ComponentRef<typeof TextInput>>;
  };

/** A text input without a visible label, for use inside a `FieldFrame`. */
export function TextBox({
  label,
  error,
  value,
  onChange,
  kind = 'text',
  hasNextField,
  inputRef,
  style,
  onFocus,
  onBlur,
  ...props
}: Omit<TextFieldProps, 'hint' | 'fill'>): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.accent : colors.outline;
  const borderColor = error ? colors.attention : idleBorderColor;
  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      accessibilityHint={error}
      autoComplete="off"
      placeholderTextColor={colors.softText}
      cursorColor={colors.accent}
      // iOS colors the cursor with `selectionColor`. On Android it would be an opaque highlight.
      selectionColor={Platform.select({ ios: colors.accent })}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...KEYBOARDS[kind]}
      {...(hasNextField && NEXT_FIELD_PROPS)}
      {...props}
      value={value}
      onChangeText={onChange}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        kind === 'multiline' && styles.multiline,
        {
          color: colors.text,
          backgroundColor: colors.card,
          borderColor,
          outlineColor: borderColor,
          outlineWidth: isFocused ? 1 : 0,
        },
        style,
      ]}
    />
  );
}

export function TextField({ hint, fill, ...props }: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={props.label} error={props.error} hint={hint} fill={fill}>
      <TextBox {...props} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A line height would misalign single-line text on iOS.
  input: {
    ...inputBoxStyle,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
