import { passwordChange } from '@careslot/core/shapes/account';
import type { JSX } from 'react';
import { useText } from '../../lib/preferences';
import { toast } from '../../ui/feedback';
import { TextField } from '../../ui/fields';
import { FormScreen } from '../../ui/form-screen';
import { Card } from '../../ui/layout';
import { useLeave } from '../../ui/screen';
import { useForm } from '../../ui/use-form';
import { words } from '../../ui/words';
import { ProofField, withProof } from './proof-field';
import { changePassword } from './queries';
import { securityText } from './security-text';

export function PasswordScreen(): JSX.Element {
  const t = { ...useText(words), ...useText(securityText) };
  const leave = useLeave();
  const form = useForm({
    shape: passwordChange,
    values: { password: '', code: '', newPassword: '' },
    toRequest: withProof,
    onSubmit: (change) =>
      changePassword(change)
        .then(() => toast(t.saved))
        .then(leave),
  });
  return (
    <FormScreen title={t.passwordTitle} form={form}>
      <Card padded>
        <ProofField form={form} />
        <TextField
          form={form}
          name="newPassword"
          kind="newPassword"
          label={t.newPassword}
          hint={t.passwordHint}
        />
      </Card>
    </FormScreen>
  );
}
