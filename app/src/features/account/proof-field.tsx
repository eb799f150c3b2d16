import type { Proof } from '@careslot/core/shapes/account';
import type { JSX } from 'react';
import type { Path } from 'react-hook-form';
import { useText } from '../../lib/preferences';
import { Button } from '../../ui/button';
import { toast } from '../../ui/feedback';
import { TextField } from '../../ui/fields';
import type { Form } from '../../ui/use-form';
import { sendConfirmationCode, useAccount } from './queries';
import { securityText } from './security-text';

/** A form sends only the kind of proof that its account uses. */
export const withProof = <Values extends Proof>({ password, code, ...rest }: Values): object => ({
  ...rest,
  ...(code ? { code } : { password }),
});

/** The password, or for an account that signs in with Google and has none, an emailed code. */
export function ProofField<Values extends Proof>({ form }: { form: Form<Values> }): JSX.Element {
  const t = useText(securityText);
  return useAccount().data?.hasPassword === false ? (
    <>
      <Button
        label={t.sendCode}
        icon="Mail"
        onPress={() => sendConfirmationCode().then(() => toast(t.codeSent))}
      />
      <TextField form={form} name={'code' as Path<Values>} kind="code" label={t.emailedCode} />
    </>
  ) : (
    <TextField form={form} name={'password' as Path<Values>} kind="password" label={t.currentPassword} />
  );
}
