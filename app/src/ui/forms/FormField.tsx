import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../fields/TextField.tsx';

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

interface FormFieldProps<Input extends FieldValues, Name extends FieldPath<Input>, Output> {
  control: Control<Input, unknown, Output>;
  name: Name;
  render: (field: BoundField<FieldPathValue<Input, Name>>) => ReactElement;
}

/** Binds any field component to a form. */
export function FormField<Input extends FieldValues, Name extends FieldPath<Input>, Output>({
  control,
  name,
  render,
}: FormFieldProps<Input, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return render({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}

type FormTextFieldProps<Input extends FieldValues, Output> = Omit<TextFieldProps, keyof BoundField<string>> & {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
};

/** A bound `TextField`. It takes the focus if it is the first invalid field on submit. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return <TextField {...props} inputRef={ref} value={value} onChange={onChange} error={fieldState.error?.message} />;
}
