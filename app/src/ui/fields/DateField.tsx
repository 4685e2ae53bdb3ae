import type { LocalDate } from '@regulars/core/time/local-time.ts';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useServices } from '../../state/use-services.ts';
import { IconButton } from '../Button.tsx';
import { Column, Row } from '../layout.tsx';
import { Sheet } from '../Sheet.tsx';
import { spacing } from '../theme/tokens.ts';
import { FieldFrame, PickerButton, type FieldFrameProps } from './FieldFrame.tsx';

interface DateSheetProps {
  title: string;
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

export function DateSheet({ title, value, onChange, onClose }: DateSheetProps): ReactElement {
  const { locale } = useServices().deviceLocale;
  const startWeekOnMonday = useProfile().firstWeekday === 1;
  // Month and day names follow the locale. The control labels are English, like the rest of the app.
  registerTranslation(locale, en);

  // The picker works with dates in the device's zone, whatever the owner's zone is.
  function selectDate({ date }: { date: Date | undefined }): void {
    if (date) onChange(DateTime.fromJSDate(date).toISODate() ?? '');
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false} isTall={false}>
      <View style={{ height: 420, flexShrink: 1, marginHorizontal: spacing.sm, marginBottom: spacing.lg }}>
        <Calendar
          mode="single"
          locale={locale}
          startWeekOnMonday={startWeekOnMonday}
          date={value ? DateTime.fromISO(value).toJSDate() : undefined}
          onChange={selectDate}
        />
      </View>
    </Sheet>
  );
}

interface DateFieldProps extends FieldFrameProps, Pick<DateSheetProps, 'value' | 'onChange'> {
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({ value, onChange, onClear, ...frame }: DateFieldProps): ReactElement {
  const { formatter, today } = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const dateStyle = value?.startsWith(today.slice(0, 4)) ? 'medium' : 'mediumWithYear';
  return (
    <FieldFrame {...frame}>
      <Row>
        <Column fill>
          <PickerButton
            {...frame}
            icon="calendar-blank-outline"
            valueText={value ? formatter.formatDate(value, dateStyle) : undefined}
            onPress={() => setIsOpen(true)}
          />
        </Column>
        {onClear && value ? <IconButton icon="close" label={`Clear ${frame.label}`} onPress={onClear} /> : null}
      </Row>
      {isOpen && <DateSheet title={frame.label} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}
