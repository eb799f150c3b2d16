import { useQuery } from '@tanstack/react-query';
import type { JSX } from 'react';
import { Platform } from 'react-native';
import { permissionPutOff, useText } from '../../lib/preferences';
import { useStore } from '../../lib/store';
import { notifications } from '../../platform/notifications';
import { Banner } from '../../ui/badges';
import { Button } from '../../ui/button';
import { text } from './text';

/** On the Dashboard it can be put off. Above the alerts it stays. */
export function PermissionBanner({ canWait }: { canWait?: boolean }): JSX.Element | null {
  const t = useText(text);
  const isPutOff = useStore(permissionPutOff) === 'yes';
  // As a query it is read again whenever the app comes back from the system's settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['permission'],
    queryFn: notifications.permission,
    staleTime: 0,
    networkMode: 'always',
    meta: { fleeting: true },
  });
  if ((permission !== 'askable' && permission !== 'denied') || (canWait && isPutOff)) return null;
  const canAsk = permission === 'askable' || Platform.OS !== 'web';
  return (
    <Banner tone="accent" icon="Bell" message={canAsk ? t.ask : t.blocked}>
      {canAsk && (
        <Button
          small
          look="plain"
          label={t.allow}
          onPress={() => notifications.requestPermission().then(() => refetch())}
        />
      )}
      {canWait && <Button small look="plain" label={t.later} onPress={() => permissionPutOff.set('yes')} />}
    </Banner>
  );
}
