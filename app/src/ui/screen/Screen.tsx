import { use, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '../Button.tsx';
import { useToastAnchor } from '../feedback/toast-anchor.ts';
import { Notice } from '../Notice.tsx';
import { useColors } from '../theme/ThemeProvider.tsx';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../theme/tokens.ts';
import { KeyboardSpacer } from './KeyboardSpacer.tsx';
import { ScreenFrameContext, ScreenWarningContext } from './screen-frame.ts';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader.tsx';

/** The bottom padding that lets content scroll clear of the floating button. */
export const FAB_CLEARANCE = 88;

interface ScreenProps extends PropsWithChildren, ScreenHeaderProps {
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  fab?: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'accessibleName'>;
  /** Set to `false` if the children scroll by themselves. They then get no margins. */
  isScrollable?: boolean;
}

/** The frame of every screen: safe areas, header, scrolling and keyboard avoidance. */
export function Screen({ footer, fab, isScrollable = true, children, ...headerProps }: ScreenProps): ReactElement {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const { bottomInset } = use(ScreenFrameContext);
  const warning = use(ScreenWarningContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const fabHeight = fab ? FAB_CLEARANCE - spacing.lg : 0;
  useToastAnchor(bottomInset, footer ? footerHeight : fabHeight);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };

  return (
    <View style={[styles.fill, safeAreaPadding, { backgroundColor: background }]}>
      <View style={styles.column}>
        <ScreenHeader {...headerProps} />
        {warning !== null && (
          <View style={styles.warning}>
            <Notice message={warning} />
          </View>
        )}
        <View style={styles.fill}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + spacing.xxl}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              contentContainerStyle={[styles.content, fab && { paddingBottom: FAB_CLEARANCE }]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <>
              {children}
              <KeyboardSpacer />
            </>
          )}
          {fab && (
            <View style={styles.fab}>
              <Button icon="plus" {...fab} />
            </View>
          )}
        </View>
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { backgroundColor: background }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  warning: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fab: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radius.pill,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
});
