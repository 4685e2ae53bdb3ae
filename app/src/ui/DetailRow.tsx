import type { ReactElement } from 'react';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { spacing } from './theme/tokens.ts';

/** A label and its value, for use in a `ListCard`. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row gap="lg" style={{ minHeight: 48, paddingVertical: spacing.md }}>
      <Text variant="caption" color="softText" style={{ maxWidth: '50%' }}>
        {label}
      </Text>
      <Text selectable style={{ flex: 1, textAlign: 'right' }}>
        {value}
      </Text>
    </Row>
  );
}
