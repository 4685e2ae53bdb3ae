import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { Column, Row } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { spacing } from '../theme/tokens.ts';
import type { FieldProps } from './FieldFrame.tsx';

export function SwitchField({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: FieldProps<boolean> & { isDisabled?: boolean }): ReactElement {
  return (
    <Row gap="md" style={{ minHeight: 56, paddingVertical: spacing.sm }}>
      <Column fill>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" color="softText">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={isDisabled} hitSlop={spacing.md} />
    </Row>
  );
}
