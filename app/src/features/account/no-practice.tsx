import { type JSX, useState } from 'react';
import { defer } from '../../lib/defer';
import { useText } from '../../lib/preferences';
import { Button } from '../../ui/button';
import { Standalone } from '../../ui/standalone';
import { Invitations } from './invitations';
import { openOwnPractice } from './queries';
import { SignOutButton } from './sign-out-button';
import { text } from './text';

const Leaving = defer(async () => (await import('./delete-account-screen')).DeleteStaffAccount);

export function NoPractice(): JSX.Element {
  const t = useText(text);
  const [leaving, setLeaving] = useState(false);
  return (
    <Standalone title={t.noPracticeTitle} lead={t.noPracticeLead} corner={<SignOutButton />}>
      <Invitations />
      <Button label={t.openOwn} onPress={openOwnPractice} />
      {leaving ? (
        <Leaving />
      ) : (
        <Button small look="plain" label={t.deleteTitle} onPress={() => setLeaving(true)} />
      )}
    </Standalone>
  );
}
