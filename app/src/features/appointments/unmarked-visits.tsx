import type { Appointment } from '@careslot/core/shapes/appointment';
import type { JSX } from 'react';
import { useText } from '../../lib/preferences';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { VisitRow } from '../../ui/visit-row';
import { markingText } from './marking-text';
import { act, useUnmarked } from './queries';

export function UnmarkedVisits(): JSX.Element | null {
  const t = useText(markingText);
  const visits = useUnmarked();
  const answers = ({ id, patient }: Appointment): JSX.Element => (
    <>
      <Button
        small
        label={t.yes}
        aria-label={t.came(patient.name)}
        onPress={() => act(id, 'complete')}
        style={{ minWidth: 48 }}
      />
      <Button
        small
        look="danger"
        label={t.no}
        aria-label={t.missed(patient.name)}
        onPress={() => act(id, 'no-show')}
        style={{ minWidth: 48 }}
      />
    </>
  );
  return visits.length === 0 ? null : (
    <Section title={t.didTheyCome}>
      {visits.map((visit) => (
        <VisitRow key={visit.id} visit={visit} withDate actions={answers(visit)} />
      ))}
    </Section>
  );
}
