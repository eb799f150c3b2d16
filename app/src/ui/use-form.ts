import type { Shape } from '@careslot/core/shapes/shape';
import { validate } from '@careslot/core/shapes/validate';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  set,
  type UseFormReturn,
  useForm as useHookForm,
} from 'react-hook-form';
import { ApiError, messageOf } from '../lib/api-error';
import { useLanguage, useText } from '../lib/preferences';
import { words } from './words';

interface Options<Values, Output> {
  /** The same shape that the server checks the request with. */
  shape: Shape<Output>;
  values: Values;
  /** For a form whose fields are not quite the request's. */
  toRequest?(values: Values): unknown;
  onSubmit(request: Output): Promise<unknown>;
}

export interface Form<Values extends FieldValues> extends Pick<UseFormReturn<Values>, 'control' | 'watch'> {
  set<Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>): void;
  merge(values: Partial<Values>): void;
  submit(): Promise<void>;
  /** Why the last attempt failed. What was typed is still there. */
  failure: string | undefined;
  canRetry: boolean;
  errorAt(path: string): string | undefined;
  hasUnsavedEdits: boolean;
}

export function useForm<Values extends FieldValues, Output>({
  shape,
  values,
  toRequest,
  onSubmit,
}: Options<Values, Output>): Form<Values> {
  const language = useLanguage();
  const t = useText(words);
  const [failure, setFailure] = useState<{ message: string; canRetry?: boolean }>();
  const form = useHookForm<Values, unknown, Output>({
    defaultValues: values as DefaultValues<Values>,
    resolver(current) {
      const result = validate(shape, toRequest ? toRequest(current) : current, { language });
      if ('value' in result) return { values: result.value, errors: {} };
      const errors = {};
      for (const [path, message] of Object.entries(result.fields))
        set(errors, path, { type: 'shape', message });
      return { values: {}, errors };
    },
  });

  async function send(request: Output): Promise<void> {
    setFailure(undefined);
    try {
      await onSubmit(request);
    } catch (error) {
      const fields = error instanceof ApiError ? Object.entries(error.fields) : [];
      for (const [path, message] of fields) form.setError(path as Path<Values>, { type: 'server', message });
      const isBesideField = fields.some(([path]) => path in values);
      setFailure({
        message: isBesideField ? t.checkFields : messageOf(error),
        canRetry: error instanceof ApiError && error.isPassing,
      });
    }
  }

  const setValue: Form<Values>['set'] = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  const { isDirty, isSubmitting } = form.formState;
  return {
    control: form.control as unknown as Form<Values>['control'],
    watch: form.watch,
    set: setValue,
    merge(changes) {
      for (const [name, value] of Object.entries(changes)) setValue(name as Path<Values>, value);
    },
    submit: async () =>
      isSubmitting ? undefined : form.handleSubmit(send, () => setFailure({ message: t.checkFields }))(),
    failure: failure?.message,
    canRetry: failure?.canRetry ?? false,
    errorAt: (path) => form.getFieldState(path as Path<Values>, form.formState).error?.message,
    hasUnsavedEdits: isDirty && !isSubmitting,
  };
}
