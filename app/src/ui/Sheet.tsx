import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button.tsx';
import type { IconName } from './Icon.tsx';
import { Row } from './layout.tsx';
import { ListRow } from './ListRow.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme/ThemeProvider.tsx';
import { MAX_CONTENT_WIDTH, spacing } from './theme/tokens.ts';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Set to `false` if the children scroll by themselves. The sheet is then tall. */
  isScrollable?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted. The backdrop and Android's back button close it.
 * Its children render outside the navigator, so they cannot use navigation hooks.
 */
export function Sheet({ title, onClose, isScrollable = true, children }: SheetProps): ReactElement {
  const { card } = useColors();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, !isScrollable && styles.tall, { backgroundColor: card }]}
      >
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.flexible}>
          <View role="dialog" aria-modal aria-label={title} style={[styles.flexible, { paddingBottom: bottom }]}>
            <Row style={styles.header}>
              <Text role="heading" aria-level={2} variant="title" style={styles.flexible}>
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
        </KeyboardAvoidingView>
      </Modal>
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
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '94%',
    alignSelf: 'center',
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
  },
  tall: { flex: 1 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
