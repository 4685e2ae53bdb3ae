import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircledIcon, Icon, type IconName } from './Icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { spacing, type Tone } from './theme/tokens.ts';
import { Touchable } from './Touchable.tsx';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not contain a control if the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

function RowIndicator({ isChecked }: Pick<ListRowProps, 'isChecked'>): ReactElement {
  if (isChecked === undefined) return <Icon name="chevron-right" color="softText" />;
  return isChecked ? (
    <Icon name="check-circle" size={26} color="accent" />
  ) : (
    <Icon name="circle-outline" size={26} color="outline" />
  );
}

export function RowText({ title, subtitle }: Pick<ListRowProps, 'title' | 'subtitle'>): ReactElement {
  return (
    <Column fill>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="softText" numberOfLines={3}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  onLongPress,
  isChecked,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <CircledIcon name={icon} tone={iconTone} /> : leading}
      <RowText title={title} subtitle={subtitle} />
      {trailing === undefined && onPress ? <RowIndicator isChecked={isChecked} /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
