import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalLayer } from './accessibility/ModalLayer.tsx';
import { useAnnouncement } from './accessibility/use-announcement.ts';
import { IconButton } from './Button.tsx';
import type { IconName } from './Icon.tsx';
import { Row } from './layout.tsx';
import { ListRow } from './ListRow.tsx';
import { useHardwareBack } from './screen/use-hardware-back.ts';
import { Text } from './Text.tsx';
import { useColors } from './theme/ThemeProvider.tsx';
import { MAX_CONTENT_WIDTH, spacing } from './theme/tokens.ts';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Set to `false` if the children scroll by themselves. They then get no margins. */
  isScrollable?: boolean;
  /** Takes all available height. It is the default for a sheet that is not scrollable. */
  isTall?: boolean;
}

/** Paper's `Modal` is not used: on iOS it splits a style between two views, which collapses a list inside it. */
function SheetOverlay({ onClose, children }: Pick<SheetProps, 'onClose' | 'children'>): ReactElement {
  const { backdrop } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  useHardwareBack(true, onClose);
  return (
    <ModalLayer onAccessibilityEscape={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.overlay, { paddingTop: top + spacing.xxl }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          accessibilityElementsHidden
          importantForAccessibility="no"
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
        />
        {children}
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

/**
 * A bottom sheet that is open while it is mounted. The backdrop and Android's back button close it.
 * Its children render outside the navigator, so they cannot use navigation hooks. They also render one commit
 * late, so a child must own the state of any text input, or the cursor jumps while typing.
 */
export function Sheet({
  title,
  onClose,
  isScrollable = true,
  isTall = !isScrollable,
  children,
}: SheetProps): ReactElement {
  const { card } = useColors();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(title);

  return (
    <Portal>
      <SheetOverlay onClose={onClose}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, isTall && styles.tall, { backgroundColor: card, paddingBottom: bottom }]}
        >
          <Row aria-live="polite" collapsable={false} style={styles.header}>
            <Text
              role="heading"
              aria-level={2}
              variant="title"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </SheetOverlay>
    </Portal>
  );
}

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A sheet of actions. It closes when one is chosen. */
export function ActionSheet({
  actions,
  ...props
}: Pick<SheetProps, 'title' | 'onClose'> & { actions: SheetAction[] }): ReactElement {
  return (
    <Sheet {...props}>
      <View>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            icon={icon}
            iconTone={isDestructive ? 'attention' : 'accent'}
            trailing={null}
            onPress={() => {
              props.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
  },
  tall: { flex: 1 },
  title: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
