import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { isEqual, pickBy } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useAction, type Action } from '../../state/use-action.ts';
import { useFeedback } from '../feedback/feedback.ts';
import { useLeaveGuard } from './use-leave-guard.ts';

const INVALID_FORM_MESSAGE = 'Not saved yet. Check the marked fields.';

interface EditFormOptions<Input extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Input>;
  /** Read once, when the form opens. */
  initialValues: Input;
  /** An update must write only `changedValues`, or it would undo edits that sync delivered meanwhile. */
  onSave: (values: Output, changedValues: Partial<Output>) => Promise<Result>;
  /** Must leave the screen. By default it goes back. */
  onSaved?: (result: Result) => void;
}

interface EditForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  save: Action<[]>;
  /** Goes back without asking about changes, for example after the record is deleted. */
  closeWithoutSaving: () => void;
}

/** The behavior of a form screen: validation, saving once, and asking before changes are discarded. */
export function useEditForm<Input extends FieldValues, Output extends FieldValues, Result>(
  options: EditFormOptions<Input, Output, Result>,
): EditForm<Input, Output> {
  const navigation = useNavigation();
  const { showToast, hideToast } = useFeedback();
  const [initialValues] = useState(options.initialValues);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: initialValues as DefaultValues<Input>,
  });
  const disableLeaveGuard = useLeaveGuard(form.formState.isDirty);
  // The button can still be tapped while the screen animates out.
  const isSavedRef = useRef(false);

  async function saveValues(values: Output): Promise<void> {
    if (isSavedRef.current) return;
    hideToast(INVALID_FORM_MESSAGE);
    const input = form.getValues();
    const changedValues = pickBy(
      values,
      (_value, name) => !isEqual(input[name as string], initialValues[name as string]),
    );
    const result = await options.onSave(values, changedValues);
    isSavedRef.current = true;
    disableLeaveGuard();
    if (options.onSaved) options.onSaved(result);
    else navigation.goBack();
  }

  const save = useAction(() => form.handleSubmit(saveValues, () => showToast(INVALID_FORM_MESSAGE))());

  function closeWithoutSaving(): void {
    disableLeaveGuard();
    navigation.goBack();
  }
  return { form, save, closeWithoutSaving };
}
