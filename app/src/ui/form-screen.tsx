import { usePreventRemove } from '@react-navigation/native';
import type { JSX } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useText } from '../lib/preferences';
import { useGo } from '../lib/routes';
import { useLeaveWarning } from '../platform/leave-warning';
import { Banner } from './badges';
import { Button } from './button';
import { confirm } from './feedback';
import { Screen, type ScreenProps } from './screen';
import type { Form } from './use-form';
import { words } from './words';

interface SubmitProps<Values extends FieldValues> {
  form: Form<Values>;
  submitLabel?: string;
  danger?: boolean;
  disabled?: boolean;
}

/** A form's button, under the reason why it last failed. */
export function Submit<Values extends FieldValues>({
  form,
  submitLabel,
  danger,
  disabled,
}: SubmitProps<Values>): JSX.Element {
  const t = useText(words);
  return (
    <>
      {form.failure !== undefined && <Banner tone="danger" message={form.failure} />}
      <Button
        look={danger ? 'danger' : 'primary'}
        label={submitLabel ?? t.save}
        disabled={disabled}
        onPress={form.submit}
      />
    </>
  );
}

/** A screen that edits something. Leaving it with unsaved changes asks first. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  danger,
  disabled,
  ...screen
}: SubmitProps<Values> & ScreenProps): JSX.Element {
  const t = useText(words);
  const go = useGo();
  useLeaveWarning(form.hasUnsavedEdits);
  usePreventRemove(form.hasUnsavedEdits, async ({ data }) => {
    if (await confirm({ title: t.discardTitle, yes: t.discard, no: t.keepEditing, danger: true }))
      go.dispatch(data.action);
  });
  return <Screen {...screen} footer={<Submit {...{ form, submitLabel, danger, disabled }} />} />;
}
