import { channelText, reasonText } from '@careslot/core/delivery';
import type { Patient, PatientChanges } from '@careslot/core/shapes/patient';
import type { JSX } from 'react';
import { useText } from '../../lib/preferences';
import { Section } from '../../ui/layout';
import { SwitchRow } from '../../ui/row';
import { useChannels } from './queries';
import { text } from './text';

const flags = { whatsapp: 'consentWhatsApp', email: 'consentEmail' } as const;

/** Each channel's consent, and whatever else keeps its messages from arriving. */
export function PatientChannels({
  patient,
  onChange,
}: {
  patient: Patient;
  onChange(consent: PatientChanges): Promise<unknown>;
}): JSX.Element {
  const t = useText(text);
  const [names, reasons] = [useText(channelText), useText(reasonText)];
  const obstacles = useChannels(patient.id);
  return (
    <Section title={t.patientChannels}>
      {(['whatsapp', 'email'] as const).map((channel) => {
        const obstacle = obstacles?.[channel];
        return (
          <SwitchRow
            key={channel}
            title={names[channel]}
            detail={obstacle && reasons[obstacle]}
            value={patient[flags[channel]]}
            disabled={obstacle === 'no_address' || obstacle === 'stopped'}
            onChange={(on) => onChange({ [flags[channel]]: on })}
          />
        );
      })}
    </Section>
  );
}
