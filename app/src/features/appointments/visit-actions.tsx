import type { Appointment } from '@careslot/core/shapes/appointment';
import { allows } from '@careslot/core/status';
import { type JSX, useState } from 'react';
import { useNow } from '../../lib/practice';
import { useText } from '../../lib/preferences';
import { useGo } from '../../lib/routes';
import { Button } from '../../ui/button';
import { Columns, Stack } from '../../ui/layout';
import { CancelSheet } from './cancel-sheet';
import { act } from './queries';
import { visitText } from './visit-text';

/** What the status table allows, with the likeliest step first. */
export function VisitActions({ visit }: { visit: Appointment }): JSX.Element {
  const t = useText(visitText);
  const go = useGo();
  const [cancelling, setCancelling] = useState(false);
  const hasStarted = Date.parse(visit.startAt) <= useNow().nowMs;
  const may = (action: Parameters<typeof allows>[0]): boolean => allows(action, visit.status, hasStarted);
  const isOpen = visit.status === 'confirmed';
  return (
    <Stack gap="sm">
      <Columns gap="sm">
        {may('confirm') && !hasStarted && visit.attendance !== 'coming' && (
          <Button look="primary" icon="Check" label={t.confirm} onPress={() => act(visit.id, 'confirm')} />
        )}
        {may('complete') && (
          <Button
            look={isOpen ? 'primary' : 'soft'}
            label={t.complete}
            onPress={() => act(visit.id, 'complete')}
          />
        )}
        {may('no-show') && <Button label={t.noShow} onPress={() => act(visit.id, 'no-show')} />}
      </Columns>
      {isOpen && (
        <Columns gap="sm">
          <Button label={t.reschedule} onPress={() => go.navigate('Reschedule', { id: visit.id })} />
          <Button look="danger" label={t.cancelVisit} onPress={() => setCancelling(true)} />
        </Columns>
      )}
      {cancelling && <CancelSheet visit={visit} onClose={() => setCancelling(false)} />}
    </Stack>
  );
}
