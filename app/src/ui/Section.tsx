import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { MIN_TARGET_SIZE, spacing } from './theme/tokens.ts';
import { Touchable } from './Touchable.tsx';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="md" style={styles.header}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  title: { flexShrink: 1 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
