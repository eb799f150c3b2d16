import type { JSX } from 'react';
import { useText } from '../../lib/preferences';
import { Banner } from '../../ui/badges';
import { outboxText } from './outbox-text';
import { useMessageSettings } from './queries';

export function OutboxBanner(): JSX.Element | null {
  const t = useText(outboxText);
  return useMessageSettings().data?.emailDelivers === false ? (
    <Banner icon="Mail" message={t.outbox} />
  ) : null;
}
