import type { PropsWithChildren, ReactElement } from 'react';
import { useAnnouncement } from '../accessibility/use-announcement.ts';
import { Icon, type IconName } from '../Icon.tsx';
import { Column } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { useColors } from '../theme/ThemeProvider.tsx';
import { radius, spacing } from '../theme/tokens.ts';
import { Touchable } from '../Touchable.tsx';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares the width of a `Row` with its siblings. */
  fill?: boolean;
}

export interface FieldProps<Value> extends FieldFrameProps {
  value: Value;
  onChange: (value: Value) => void;
}

export const inputBoxStyle = {
  minHeight: 48,
  borderWidth: 1,
  borderRadius: radius.small,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.md,
} as const;

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Column role="alert" aria-live="polite" collapsable={false}>
      <Text variant="caption" color="attention">
        {message}
      </Text>
    </Column>
  );
}

/** Puts a label above an input, and its error or hint below. */
export function FieldFrame({ label, hint, error, fill, children }: PropsWithChildren<FieldFrameProps>): ReactElement {
  return (
    <Column gap="xs" fill={fill}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="softText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface PickerButtonProps extends Pick<FieldFrameProps, 'label' | 'error'> {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text input and opens a picker. Its accessible name is "label: value". */
export function PickerButton({
  label,
  error,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
}: PickerButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${label}: ${valueText ?? placeholder}`}
      onPress={onPress}
      style={[
        inputBoxStyle,
        { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
        { backgroundColor: colors.card, borderColor: error ? colors.attention : colors.outline },
      ]}
    >
      <Text color={valueText ? 'text' : 'softText'} numberOfLines={2} style={{ flex: 1 }}>
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} size={20} color="softText" />
    </Touchable>
  );
}
