import type { JSX } from 'react';
import { useProfile } from '../../lib/practice';
import { useText } from '../../lib/preferences';
import { shareLink } from '../../platform/sharing';
import { Button } from '../../ui/button';
import { copy } from '../../ui/copy';
import { shareText } from './share-text';

/** Where there is no share sheet, it copies the link. */
export function ShareButton(): JSX.Element {
  const url = useProfile().pageUrl ?? '';
  return (
    <Button
      icon="Share2"
      label={useText(shareText).share}
      onPress={async () => (await shareLink(url)) || copy(url)}
    />
  );
}
