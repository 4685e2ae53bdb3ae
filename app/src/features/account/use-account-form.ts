import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, type ApiErrorCode } from '@regulars/core/api/api-error.ts';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useAction, type Action } from '../../state/use-action.ts';

interface AccountFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  initialValues: DefaultValues<Input>;
  /** The field beside which each refusal of the server is shown. */
  errorFields?: Partial<Record<ApiErrorCode, FieldPath<Input>>>;
  onSubmit: (values: Output) => Promise<void>;
}

interface AccountForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submit: Action<[]>;
  /** The last failure that belongs to no field. */
  requestError: ApiError | null;
}

/** A form that is submitted to the server. What was typed stays after a failure. */
export function useAccountForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  initialValues,
  errorFields = {},
  onSubmit,
}: AccountFormOptions<Input, Output>): AccountForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues: initialValues });
  const [requestError, setRequestError] = useState<ApiError | null>(null);

  function showError(error: ApiError): void {
    const fieldName = errorFields[error.code];
    if (fieldName) form.setError(fieldName, { message: error.message }, { shouldFocus: true });
    else setRequestError(error);
  }

  const submit = useAction(async () => {
    setRequestError(null);
    try {
      await form.handleSubmit(onSubmit)();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      showError(error as ApiError);
    }
  });
  return { form, submit, requestError };
}
