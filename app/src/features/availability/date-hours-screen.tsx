import { addDays } from '@careslot/core/local-date';
import { type DatedHours, datedHours } from '@careslot/core/shapes/availability';
import type { JSX } from 'react';
import { useFormat } from '../../lib/format';
import { useNow } from '../../lib/practice';
import { useText } from '../../lib/preferences';
import { useParams } from '../../lib/routes';
import { DateField } from '../../ui/fields';
import { FormScreen } from '../../ui/form-screen';
import { Card, Section } from '../../ui/layout';
import { LoadedScreen } from '../../ui/loaded-screen';
import { Row } from '../../ui/row';
import { useLeave } from '../../ui/screen';
import { useForm } from '../../ui/use-form';
import { words } from '../../ui/words';
import { removeDatedHours, saveDatedHours, useDatedHours } from './queries';
import { RangesEditor } from './ranges-editor';
import { text } from './text';

function Editor({ id, stored }: { id: string; stored?: DatedHours }): JSX.Element {
  const t = { ...useText(words), ...useText(text) };
  const format = useFormat();
  const leave = useLeave();
  const { today } = useNow();
  const form = useForm({
    shape: datedHours,
    values: stored ?? { date: addDays(today, 1), ranges: [{ start: '09:00', end: '13:00' }] },
    onSubmit: (hours) => saveDatedHours(id, hours).then(leave),
  });
  const { date, ranges } = form.watch();
  return (
    <FormScreen title={t.dated} form={form}>
      {!stored && (
        <Card padded>
          <DateField form={form} name="date" label={t.date} />
        </Card>
      )}
      <Section footnote={t.datedNote}>
        <RangesEditor day={format.date(date)} ranges={ranges} onChange={(next) => form.set('ranges', next)} />
      </Section>
      {stored && (
        <Section>
          <Row icon="Repeat" title={t.useWeekly} onPress={() => removeDatedHours(id, date).then(leave)} />
        </Section>
      )}
    </FormScreen>
  );
}

export function DateHoursScreen(): JSX.Element {
  const { id, date } = useParams<'DateHours'>();
  return (
    <LoadedScreen title={useText(text).dated} query={useDatedHours(id)}>
      {({ items }) => <Editor id={id} stored={items.find((hours) => hours.date === date)} />}
    </LoadedScreen>
  );
}
