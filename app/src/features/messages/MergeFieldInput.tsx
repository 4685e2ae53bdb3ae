import type { MergeField } from '@regulars/core/messages/merge-fields.ts';
import { useRef, type ReactElement } from 'react';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import type { FieldProps } from '../../ui/fields/FieldFrame.tsx';
import { TextField } from '../../ui/fields/TextField.tsx';
import { Column } from '../../ui/layout.tsx';

const FIELD_LABELS: Record<MergeField, string> = {
  first_name: 'First name',
  business_name: 'Business name',
  booking_link: 'Booking link',
  date: 'Date',
  time: 'Time',
  service: 'Service',
};

/** A multiline field with chips that insert a merge field at the cursor. */
export function MergeFieldInput({
  fields,
  ...props
}: FieldProps<string> & { fields: readonly MergeField[] }): ReactElement {
  const { value, onChange } = props;
  const selectionRef = useRef({ start: Infinity, end: Infinity });

  function insertField(field: MergeField): void {
    const { start, end } = selectionRef.current;
    const textBeforeCursor = `${value.slice(0, start)}{${field}}`;
    selectionRef.current = { start: textBeforeCursor.length, end: textBeforeCursor.length };
    onChange(textBeforeCursor + value.slice(end));
  }

  return (
    <Column gap="sm">
      <TextField
        {...props}
        kind="multiline"
        style={{ minHeight: 136 }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
      />
      <ChipScroller>
        {fields.map((field) => (
          <Chip key={field} icon="plus" label={FIELD_LABELS[field]} onPress={() => insertField(field)} />
        ))}
      </ChipScroller>
    </Column>
  );
}
