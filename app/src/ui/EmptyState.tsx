import type { PropsWithChildren, ReactElement } from 'react';
import { CircledIcon, type IconName } from './Icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { spacing } from './theme/tokens.ts';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** Says what to do next. The children are the buttons that do it. */
  message: string;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap="lg" style={{ paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg }}>
      <CircledIcon name={icon} size={64} />
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="title" isCentered>
          {title}
        </Text>
        <Text color="softText" isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}
