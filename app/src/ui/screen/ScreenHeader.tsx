import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../Button.tsx';
import { Column, Row } from '../layout.tsx';
import { Text } from '../Text.tsx';
import { spacing } from '../theme/tokens.ts';
import { ScreenFrameContext } from './screen-frame.ts';

export interface ScreenHeaderProps {
  title?: string;
  /** A line above the title. */
  overline?: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function ScreenHeader({ title, overline, subtitle, actions }: ScreenHeaderProps): ReactElement {
  const { goBack } = use(ScreenFrameContext);
  return (
    <Row gap="xs" style={[styles.header, goBack && styles.withBackButton]}>
      {goBack && <IconButton icon="arrow-left" label="Back" onPress={goBack} />}
      <Column fill>
        {overline ? (
          <Text variant="caption" color="softText">
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text role="heading" variant={goBack ? 'title' : 'display'} numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="softText" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  withBackButton: { paddingTop: spacing.sm, paddingLeft: spacing.xs },
});
