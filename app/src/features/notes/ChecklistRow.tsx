import { updateItem } from '@regulars/book/notes/note-commands.ts';
import type { ListItem } from '@regulars/book/notes/note-queries.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBookAction } from '../../state/use-action.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconButton } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

export function ChecklistRow({
  item,
  onOpenMenu,
}: {
  item: ListItem;
  onOpenMenu: (item: ListItem) => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const update = useBookAction(updateItem);
  const { text, qty, checked } = item;
  return (
    <Card style={styles.row}>
      <Sortable.Handle>
        <View role="img" aria-label={`Drag ${text}`} style={styles.target}>
          <Icon name="drag-vertical" color="softText" />
        </View>
      </Sortable.Handle>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={text}
        onPress={() => update.run(item.id, { checked: !checked })}
        style={styles.checkbox}
      >
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={checked ? 'accent' : 'outline'}
        />
        <Text color={checked ? 'softText' : 'text'} style={[styles.text, checked && styles.checkedText]}>
          {text}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`Quantity of ${text}: ${qty}`}
        onPress={() => navigation.navigate('ListItemForm', { item })}
        style={styles.target}
      >
        <Badge label={`× ${qty}`} tone={checked ? 'neutral' : 'accent'} />
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="softText"
        label={`Actions for ${text}`}
        onPress={() => onOpenMenu(item)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  target: { minWidth: MIN_TARGET_SIZE, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  text: { flex: 1 },
  checkedText: { textDecorationLine: 'line-through' },
});
