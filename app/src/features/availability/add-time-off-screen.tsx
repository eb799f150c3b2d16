import { addDays, daysBetween, type LocalDate } from '@careslot/core/local-date';
import type { Appointment } from '@careslot/core/shapes/appointment';
import { newTimeOff } from '@careslot/core/shapes/availability';
import { type JSX, useState } from 'react';
import { useNow } from '../../lib/practice';
import { useText } from '../../lib/preferences';
import { useParams } from '../../lib/routes';
import { Button } from '../../ui/button';
import { Checkbox, Segmented } from '../../ui/choices';
import { DateInput } from '../../ui/date-input';
import { DateField, TextField, TimeField } from '../../ui/fields';
import { FormScreen } from '../../ui/form-screen';
import { Card, Columns, Section } from '../../ui/layout';
import { Screen, useLeave } from '../../ui/screen';
import { useForm } from '../../ui/use-form';
import { VisitRow } from '../../ui/visit-row';
import { words } from '../../ui/words';
import { cancelAppointments } from '../appointments';
import { addTimeOff } from './queries';
import { text } from './text';

/** Moving the first day past the last takes the last along. */
const lastDay = (from: LocalDate, to: LocalDate): LocalDate => (daysBetween(from, to) < 0 ? from : to);

function Covered({ visits }: { visits: Appointment[] }): JSX.Element {
  const t = useText(text);
  const leave = useLeave();
  const [inviting, setInviting] = useState(true);
  const footer = (
    <>
      <Checkbox label={t.inviteBack} value={inviting} onChange={setInviting} />
      <Button
        look="danger"
        label={t.cancelCovered(visits.length)}
        onPress={() =>
          cancelAppointments(
            visits.map(({ id }) => id),
            inviting,
          ).then(leave)
        }
      />
      <Button look="plain" label={t.keepCovered} onPress={leave} />
    </>
  );
  return (
    <Screen title={t.timeOff} footer={footer}>
      <Section title={t.covered} footnote={t.coveredNote}>
        {visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} withDate />
        ))}
      </Section>
    </Screen>
  );
}

export function AddTimeOffScreen(): JSX.Element {
  const t = { ...useText(words), ...useText(text) };
  const leave = useLeave();
  const { today } = useNow();
  const { date = today, start, end } = useParams<'AddTimeOff'>();
  const [covered, setCovered] = useState<Appointment[]>();
  const form = useForm({
    shape: newTimeOff,
    values: {
      wholeDays: !start,
      from: date,
      to: date,
      startAt: start ?? '09:00',
      endAt: end ?? '10:00',
      note: '',
    },
    toRequest: ({ wholeDays, from, to, startAt, endAt, note }) =>
      wholeDays
        ? { from, to: lastDay(from, to), note }
        : {
            startAt: `${from}T${startAt}`,
            endAt: endAt === '24:00' ? `${addDays(from, 1)}T00:00` : `${from}T${endAt}`,
            note,
          },
    async onSubmit(request) {
      const { appointments } = await addTimeOff(request);
      if (appointments.length > 0) setCovered(appointments);
      else leave();
    },
  });
  if (covered) return <Covered visits={covered} />;
  const { wholeDays, from, to } = form.watch();
  return (
    <FormScreen title={t.addTimeOff} form={form}>
      <Card padded>
        <Segmented
          label={t.timeOff}
          value={wholeDays}
          onChange={(next) => form.set('wholeDays', next)}
          options={[
            { value: true, label: t.wholeDays },
            { value: false, label: t.someHours },
          ]}
        />
        <Columns>
          <DateField form={form} name="from" label={wholeDays ? t.from : t.date} />
          {wholeDays && (
            <DateInput label={t.until} value={lastDay(from, to)} onChange={(next) => form.set('to', next)} />
          )}
        </Columns>
        {!wholeDays && (
          <Columns>
            <TimeField form={form} name="startAt" label={t.from} />
            <TimeField form={form} name="endAt" isEnd label={t.until} />
          </Columns>
        )}
        <TextField form={form} name="note" label={t.note} />
      </Card>
    </FormScreen>
  );
}
