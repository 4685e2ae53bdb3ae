import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme/ThemeProvider.tsx';
import { MIN_TARGET_SIZE, radius, spacing, type ColorName } from './theme/tokens.ts';
import { Touchable } from './Touchable.tsx';

interface VariantColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  tonal: { foreground: 'accent', background: 'accentTint' },
  outline: { foreground: 'text', border: 'line' },
  text: { foreground: 'accent' },
  danger: { foreground: 'attention', background: 'attentionTint' },
  /** For use on an accent background. */
  inverse: { foreground: 'accent', background: 'onAccent' },
} satisfies Record<string, VariantColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers. It must start with `label`. */
  accessibleName?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleName,
  isCompact,
  isDisabled,
  isPending,
  fill,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background, border }: VariantColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && styles.fill,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text variant={isCompact ? 'label' : 'strong'} color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  iconButton: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
