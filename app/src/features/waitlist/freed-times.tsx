import type { JSX } from 'react';
import { useFormat } from '../../lib/format';
import { useText } from '../../lib/preferences';
import { Banner } from '../../ui/badges';
import { Button } from '../../ui/button';
import { freedText } from './freed-text';
import { decide, useOpenings } from './queries';

/** Time that staff freed is offered only when they say so, since they may have freed it because they are ill. */
export function FreedTimes(): JSX.Element | null {
  const t = useText(freedText);
  const format = useFormat();
  const openings = useOpenings();
  const [first] = openings;
  return first ? (
    <Banner
      tone="accent"
      icon="Hourglass"
      message={openings.length > 1 ? t.many(openings.length) : t.one(format.dateTime(first.startAt))}
    >
      <Button small look="plain" label={t.offer} onPress={() => decide(openings, true)} />
      <Button small look="plain" label={t.keep} onPress={() => decide(openings, false)} />
    </Banner>
  ) : null;
}
