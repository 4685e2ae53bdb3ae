import { MIN_PASSWORD_LENGTH } from '@regulars/core/accounts/account-form.ts';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button.tsx';
import { FieldFrame } from '../../ui/fields/FieldFrame.tsx';
import { TextBox } from '../../ui/fields/TextField.tsx';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme/tokens.ts';

interface PasswordFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  label: string;
  /** Makes the phone's password manager suggest a password instead of filling a saved one. */
  isNew?: boolean;
  onSubmit?: () => void;
}

export function PasswordField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  isNew,
  onSubmit,
}: PasswordFieldProps<Input, Output>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const error = fieldState.error?.message;

  return (
    <FieldFrame label={label} error={error} hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}>
      <View style={styles.frame}>
        <TextBox
          inputRef={ref}
          label={label}
          kind="password"
          value={value}
          error={error}
          secureTextEntry={!isVisible}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          returnKeyType={onSubmit ? 'go' : 'done'}
          onChange={onChange}
          onSubmitEditing={() => onSubmit?.()}
          style={styles.input}
        />
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? 'Hide password' : 'Show password'}
            color="softText"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingRight: MIN_TARGET_SIZE + spacing.sm },
  toggle: { position: 'absolute', right: spacing.xs },
});
