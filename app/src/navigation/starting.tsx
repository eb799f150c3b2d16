import type { JSX } from 'react';
import { SignOutButton } from '../features/account';
import type { Progress } from '../lib/queries';
import { Stack } from '../ui/layout';
import { Waiting } from '../ui/states';

/** Before there is anything to show. If that fails, signing out is the way to another server or account. */
export const Starting = ({ query }: { query: Progress }): JSX.Element => (
  <Stack
    role="main"
    grow
    style={{ width: '100%', maxWidth: 420, alignSelf: 'center', justifyContent: 'center' }}
  >
    <Waiting query={query} />
    {(query.error || query.fetchStatus === 'paused') && <SignOutButton />}
  </Stack>
);
