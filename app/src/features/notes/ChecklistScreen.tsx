import { deleteItems, moveItem, recreateItems } from '@regulars/book/notes/note-commands.ts';
import type { ListItem, Note } from '@regulars/book/notes/note-queries.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { compact } from 'es-toolkit';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction, useBookAction } from '../../state/use-action.ts';
import { IconButton } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ActionSheet, type SheetAction } from '../../ui/Sheet.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { WithRecord } from '../records/WithRecord.tsx';
import { AddItemBar } from './AddItemBar.tsx';
import { ChecklistRow } from './ChecklistRow.tsx';
import { useDeleteNote } from './use-delete-note.ts';

function Checklist({ list }: { list: Note }): ReactElement {
  const book = useBook();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [isListMenuOpen, setIsListMenuOpen] = useState(false);
  const [menuItem, setMenuItem] = useState<ListItem | null>(null);

  const deleteList = useDeleteNote();
  const move = useBookAction(moveItem);
  const recreate = useBookAction(recreateItems);
  const deleteWithUndo = useAction(async (items: ListItem[]) => {
    await book.write((tx) => deleteItems(tx, items));
    showToast(`${formatCount(items.length, 'item')} deleted`, { label: 'Undo', onPress: () => recreate.run(items) });
  });

  const checkedItems = list.items.filter(({ checked }) => checked);
  const listActions = compact<SheetAction | false>([
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ListForm', { noteId: list.id, title: list.title }),
    },
    checkedItems.length > 0 && {
      label: 'Delete checked items',
      icon: 'playlist-remove',
      onPress: () => deleteWithUndo.run(checkedItems),
    },
    { label: 'Delete list', icon: 'trash-can-outline', isDestructive: true, onPress: () => deleteList.run(list) },
  ]);

  function getItemActions(item: ListItem): SheetAction[] {
    const index = list.items.findIndex(({ id }) => id === item.id);
    return compact<SheetAction | false>([
      { label: 'Edit', icon: 'pencil-outline', onPress: () => navigation.navigate('ListItemForm', { item }) },
      index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => move.run(item, index - 1) },
      index < list.items.length - 1 && {
        label: 'Move down',
        icon: 'arrow-down',
        onPress: () => move.run(item, index + 1),
      },
      { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: () => deleteWithUndo.run([item]) },
    ]);
  }

  const renderItem = useCallback<SortableGridRenderItem<ListItem>>(
    ({ item }) => <ChecklistRow item={item} onOpenMenu={setMenuItem} />,
    [],
  );

  return (
    <Screen
      title={list.title}
      isScrollable={false}
      actions={<IconButton icon="dots-vertical" label="More actions" onPress={() => setIsListMenuOpen(true)} />}
    >
      <View style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
        <AddItemBar noteId={list.id} />
      </View>
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ padding: spacing.lg }}
      >
        {list.items.length === 0 && (
          <EmptyState icon="cart-outline" title="No items yet" message="Type the first one above." />
        )}
        <Sortable.Grid
          data={list.items}
          renderItem={renderItem}
          rowGap={spacing.sm}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          overDrag="vertical"
          scrollableRef={scrollViewRef}
          onDragEnd={({ data, toIndex, fromIndex }) => {
            if (data[toIndex] && toIndex !== fromIndex) move.run(data[toIndex], toIndex);
          }}
        />
      </Animated.ScrollView>
      {isListMenuOpen && (
        <ActionSheet title={list.title} actions={listActions} onClose={() => setIsListMenuOpen(false)} />
      )}
      {menuItem && (
        <ActionSheet title={menuItem.text} actions={getItemActions(menuItem)} onClose={() => setMenuItem(null)} />
      )}
    </Screen>
  );
}

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>): ReactElement {
  return <WithRecord kind="list" id={route.params.noteId} render={(list) => <Checklist list={list} />} />;
}
