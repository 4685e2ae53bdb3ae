import { toLocalTime, toMinuteOfDay, type LocalTime } from '@regulars/core/time/local-time.ts';
import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../Button.tsx';
import { Sheet } from '../Sheet.tsx';
import { FieldFrame, PickerButton, type FieldProps } from './FieldFrame.tsx';
import { OptionGrid } from './OptionGrid.tsx';

const HOURS = range(24);
const MINUTES = range(0, 60, 5);
const COLUMN_COUNT = 6;

/** A time picker without a visible label, for use inside a `FieldFrame`. */
export function TimeBox({ label, error, value, onChange }: FieldProps<LocalTime>): ReactElement {
  const { formatter } = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const hour = Math.floor(toMinuteOfDay(value) / 60);
  const minute = toMinuteOfDay(value) % 60;
  const valueText = formatter.formatTime(value);

  return (
    <>
      <PickerButton
        label={label}
        error={error}
        icon="clock-outline"
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <FieldFrame label="Hour">
            <OptionGrid
              label="Hour"
              columnCount={COLUMN_COUNT}
              options={HOURS}
              value={hour}
              formatOption={(option) => formatter.formatHour(option)}
              onChange={(option) => onChange(toLocalTime(option * 60 + minute))}
            />
          </FieldFrame>
          <FieldFrame label="Minutes">
            <OptionGrid
              label="Minutes"
              columnCount={COLUMN_COUNT}
              options={MINUTES}
              value={minute}
              formatOption={(option) => `:${String(option).padStart(2, '0')}`}
              onChange={(option) => onChange(toLocalTime(hour * 60 + option))}
            />
          </FieldFrame>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

export function TimeField(props: FieldProps<LocalTime>): ReactElement {
  return (
    <FieldFrame {...props}>
      <TimeBox {...props} />
    </FieldFrame>
  );
}
