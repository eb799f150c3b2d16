import type { JSX } from 'react';
import { useText } from '../../lib/preferences';
import { Button } from '../../ui/button';
import { signOut } from './queries';
import { text } from './text';

export const SignOutButton = (): JSX.Element => (
  <Button small look="plain" label={useText(text).signOut} onPress={() => signOut()} />
);
