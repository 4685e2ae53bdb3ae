import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from './theme/ThemeProvider.tsx';
import { radius, spacing } from './theme/tokens.ts';
import { Touchable } from './Touchable.tsx';

type CardProps = PropsWithChildren<Pick<ViewProps, 'style' | 'role' | 'aria-label'>> & { onPress?: () => void };

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.card, borderColor: colors.line }, style];
  return onPress ? <Touchable {...props} onPress={onPress} style={cardStyle} /> : <View {...props} style={cardStyle} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.listCard}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
  listCard: { paddingVertical: 0, gap: 0 },
});
