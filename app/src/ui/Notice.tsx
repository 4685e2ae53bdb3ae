import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from './accessibility/use-announcement.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme/ThemeProvider.tsx';
import { MIN_TARGET_SIZE, radius, spacing, tones, type Tone } from './theme/tokens.ts';
import { Touchable } from './Touchable.tsx';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline warning or hint. */
export function Notice({ message, tone = 'attention', icon, action }: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];
  const isWarning = tone === 'attention';
  useAnnouncement(isWarning ? message : undefined);
  return (
    <Row
      role={isWarning ? 'alert' : 'status'}
      aria-live="polite"
      collapsable={false}
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? (isWarning ? 'alert-outline' : 'information-outline')} size={20} color={foreground} />
      <Column fill align="flex-start">
        <Text variant={isWarning ? 'label' : 'caption'} color={foreground}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
