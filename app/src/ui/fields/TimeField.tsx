import { toLocalTime, toMinuteOfDay, type LocalTime } from '@regulars/core/time/local-time.ts';
import { chunk, range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../Button.tsx';
import { Column, Row } from '../layout.tsx';
import { Sheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';
import { useColors } from '../theme/ThemeProvider.tsx';
import { MIN_TARGET_SIZE, radius } from '../theme/tokens.ts';
import { Touchable } from '../Touchable.tsx';
import { FieldFrame, PickerButton, type FieldProps } from './FieldFrame.tsx';

const HOURS = range(24);
const MINUTES = range(0, 60, 5);
const COLUMN_COUNT = 6;

interface NumberGridProps extends Pick<FieldProps<number>, 'label' | 'value' | 'onChange'> {
  options: number[];
  formatOption: (option: number) => string;
}

function NumberGrid({ label, value, onChange, options, formatOption }: NumberGridProps): ReactElement {
  const colors = useColors();
  return (
    <FieldFrame label={label}>
      <Column role="radiogroup" aria-label={label} gap="xs">
        {chunk(options, COLUMN_COUNT).map((rowOptions) => (
          <Row key={rowOptions[0]} gap="xs">
            {rowOptions.map((option) => (
              <Touchable
                key={option}
                role="radio"
                aria-checked={option === value}
                onPress={() => onChange(option)}
                style={[styles.cell, { backgroundColor: option === value ? colors.accent : colors.neutralTint }]}
              >
                <Text
                  variant="smallStrong"
                  color={option === value ? 'onAccent' : 'text'}
                  isCentered
                  maxFontSizeMultiplier={1.3}
                >
                  {formatOption(option)}
                </Text>
              </Touchable>
            ))}
          </Row>
        ))}
      </Column>
    </FieldFrame>
  );
}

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
        <Sheet title={`${label}: ${valueText}`} onClose={() => setIsOpen(false)}>
          <NumberGrid
            label="Hour"
            options={HOURS}
            value={hour}
            formatOption={(option) => formatter.formatHour(option)}
            onChange={(option) => onChange(toLocalTime(option * 60 + minute))}
          />
          <NumberGrid
            label="Minutes"
            options={MINUTES}
            value={minute}
            formatOption={(option) => `:${String(option).padStart(2, '0')}`}
            onChange={(option) => onChange(toLocalTime(hour * 60 + option))}
          />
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

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderRadius: radius.small },
});
