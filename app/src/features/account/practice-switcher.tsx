import { space } from '@careslot/core/tokens';
import { type JSX, useState } from 'react';
import { useProfile } from '../../lib/practice';
import { useText } from '../../lib/preferences';
import { openPractice } from '../../lib/session';
import { Avatar } from '../../ui/badges';
import { Touch } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { OptionSheet } from '../../ui/select';
import { Icon, Quiet, Text } from '../../ui/text';
import { useAccount } from './queries';
import { text } from './text';

/** Says whose diary is open, and lets someone who serves several change it. */
export function PracticeSwitcher(): JSX.Element {
  const t = useText(text);
  const { id, name, role, photoUrl } = useProfile();
  const practices = useAccount().data?.practices ?? [];
  const [open, setOpen] = useState(false);
  const current = (
    <Inline gap="md" style={{ padding: space.sm }}>
      <Avatar name={name} photoUrl={photoUrl} size={36} />
      <Stack grow gap="none">
        <Text variant="label">{name}</Text>
        <Quiet>{t[role]}</Quiet>
      </Stack>
      {practices.length > 1 && <Icon name="ChevronDown" />}
    </Inline>
  );
  const options = practices.map((practice) => ({
    value: practice.id,
    label: practice.name || t.owner,
    detail: t[practice.role],
  }));
  return practices.length < 2 ? (
    current
  ) : (
    <>
      <Touch onPress={() => setOpen(true)}>{current}</Touch>
      {open && (
        <OptionSheet
          label={t.practices}
          options={options}
          value={id}
          onChange={openPractice}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
