import type { ReactNode } from 'react';
import { useText } from '../../lib/preferences';
import { Banner } from '../../ui/badges';
import { Button } from '../../ui/button';
import { acceptInvitation, declineInvitation, useAccount } from './queries';
import { text } from './text';

export function Invitations(): ReactNode {
  const t = useText(text);
  return useAccount().data?.invitations.map(({ id, practiceName }) => (
    <Banner key={id} tone="accent" icon="UserPlus" message={t.invited(practiceName)}>
      <Button small look="plain" label={t.accept} onPress={() => acceptInvitation(id)} />
      <Button small look="plain" label={t.decline} onPress={() => declineInvitation(id)} />
    </Banner>
  ));
}
