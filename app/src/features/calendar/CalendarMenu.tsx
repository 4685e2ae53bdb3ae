import type { LocalDate } from '@regulars/core/time/local-time.ts';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { IconButton } from '../../ui/Button.tsx';
import { ActionSheet, type SheetAction } from '../../ui/Sheet.tsx';
import { useGapActions } from '../insights/gaps/use-gap-actions.ts';

export function CalendarMenu({ date, onBlockTime }: { date: LocalDate; onBlockTime: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const gapActions = useGapActions(date);
  const actions: SheetAction[] = [
    {
      label: 'Block time',
      description: 'Lunch, a day off or a vacation',
      icon: 'calendar-lock-outline',
      onPress: onBlockTime,
    },
    { label: 'Working hours', icon: 'clock-outline', onPress: () => navigation.navigate('WorkingHours') },
    { label: 'Service menu', icon: 'content-cut', onPress: () => navigation.navigate('ServiceMenu') },
    ...gapActions,
  ];
  return (
    <>
      <IconButton icon="dots-vertical" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title="Calendar" actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
