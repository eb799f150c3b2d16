import { channelText, reasonText } from '@careslot/core/delivery';
import type { AppointmentDetail } from '@careslot/core/shapes/appointment';
import type { LoggedMessage } from '@careslot/core/shapes/messages';
import type { JSX, ReactNode } from 'react';
import { dotted, useFormat } from '../../lib/format';
import { useText } from '../../lib/preferences';
import { Chip } from '../../ui/badges';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import type { Tone } from '../../ui/theme';
import { kindText, text } from './text';

const tones: Record<LoggedMessage['state'], Tone> = {
  scheduled: 'accent',
  sent: 'positive',
  failed: 'danger',
  skipped: 'neutral',
};

function Entry({ kind, channel, sendAt, state, reason }: LoggedMessage): JSX.Element {
  const t = useText(text);
  const [kinds, names, reasons] = [useText(kindText), useText(channelText), useText(reasonText)];
  const detail = [useFormat().dateTime(sendAt), reason && reasons[reason]].filter(Boolean).join('\n');
  return (
    <Row
      title={dotted(kind !== 'reminder' && kinds[kind], names[channel])}
      detail={detail}
      trailing={<Chip tone={tones[state]} label={t[state]} />}
    />
  );
}

export function MessageLog({
  reminders,
  notices,
}: Pick<AppointmentDetail, 'reminders' | 'notices'>): JSX.Element {
  const t = useText(text);
  const section = (title: string, messages: LoggedMessage[]): ReactNode =>
    messages.length > 0 && (
      <Section title={title}>
        {messages.map((message) => (
          <Entry key={message.id} {...message} />
        ))}
      </Section>
    );
  return (
    <>
      {section(t.log, reminders)}
      {section(t.notices, notices)}
    </>
  );
}
