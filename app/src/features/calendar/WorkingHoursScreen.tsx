import { updateProfile } from '@regulars/book/profile/profile.ts';
import { workingHoursFormSchema, type WorkingDayInput } from '@regulars/core/appointments/working-hours-form.ts';
import { getWeekday } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { FieldError, type FieldProps } from '../../ui/fields/FieldFrame.tsx';
import { SwitchField } from '../../ui/fields/SwitchField.tsx';
import { TimeBox } from '../../ui/fields/TimeField.tsx';
import { FormField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { useWeekDates } from './use-week-dates.ts';

const DEFAULT_TIMES = { start: '09:00', end: '18:00' };

function WorkingDayField({ label, value, error, onChange }: FieldProps<WorkingDayInput>): ReactElement {
  return (
    <Column>
      <SwitchField
        label={label}
        hint={value.isOpen ? undefined : 'Closed'}
        value={value.isOpen}
        onChange={(isOpen) => onChange({ ...value, isOpen })}
      />
      {value.isOpen && (
        <Column gap="xs" style={{ paddingBottom: spacing.lg }}>
          <Row gap="sm">
            <Column fill>
              <TimeBox
                label={`${label} opens`}
                value={value.start}
                onChange={(start) => onChange({ ...value, start })}
              />
            </Column>
            <Column fill>
              <TimeBox
                label={`${label} closes`}
                error={error}
                value={value.end}
                onChange={(end) => onChange({ ...value, end })}
              />
            </Column>
          </Row>
          {error ? <FieldError message={error} /> : null}
        </Column>
      )}
    </Column>
  );
}

export function WorkingHoursScreen(): ReactElement {
  const book = useBook();
  const { profile, formatter, today } = useProfile();
  const weekDates = useWeekDates(today);
  const days = weekDates.map(getWeekday).map((weekday) => {
    const hours = profile.workingHours.find((day) => day.weekday === weekday);
    const { start, end } = hours ?? profile.workingHours[0] ?? DEFAULT_TIMES;
    return { weekday, isOpen: hours !== undefined, start, end };
  });
  const { form, save } = useEditForm({
    schema: workingHoursFormSchema,
    initialValues: { workingHours: days },
    onSave: (_values, changedValues) => book.write((tx) => updateProfile(tx, changedValues)),
  });

  return (
    <Screen title="Working hours" footer={<Button label="Save" onPress={save.run} />}>
      <Text color="softText">Clients can ask for times within these hours. You can still book any time yourself.</Text>
      <ListCard>
        {weekDates.map((date, index) => (
          <FormField
            key={date}
            control={form.control}
            name={`workingHours.${index}`}
            render={(field) => <WorkingDayField {...field} label={formatter.formatDate(date, 'weekday')} />}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
