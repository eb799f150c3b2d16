import { channels, channelText } from '@careslot/core/delivery';
import { DAY_MIN } from '@careslot/core/local-date';
import { type MessageSettings, type ReminderRule, reminderRules } from '@careslot/core/shapes/messages';
import type { JSX } from 'react';
import { wordSpan } from '../../lib/format';
import { useText } from '../../lib/preferences';
import { Banner } from '../../ui/badges';
import { Button, IconButton } from '../../ui/button';
import { type Option, Pills } from '../../ui/choices';
import { FormScreen } from '../../ui/form-screen';
import { Card, Inline, Section, Stack } from '../../ui/layout';
import { LoadedScreen } from '../../ui/loaded-screen';
import { SwitchRow } from '../../ui/row';
import { useLeave } from '../../ui/screen';
import { Select } from '../../ui/select';
import { Load } from '../../ui/states';
import { Quiet } from '../../ui/text';
import { useForm } from '../../ui/use-form';
import { saveRules, saveSwitches, useMessageSettings, useRules } from './queries';
import { text } from './text';

const THREE_DAYS_MIN = 3 * DAY_MIN;
const MAX_RULES = 5;
const offsets = [15, 30, 60, 120, 180, 360, 720, DAY_MIN, 2 * DAY_MIN, THREE_DAYS_MIN, 7 * DAY_MIN];
const pushes = ['pushBooked', 'pushCancelled', 'pushRescheduled'] as const;

function Switches(): JSX.Element {
  const t = useText(text);
  const rowFor = (
    settings: MessageSettings,
    name: (typeof pushes)[number] | 'discreet',
    detail?: string,
  ): JSX.Element => (
    <SwitchRow
      key={name}
      title={t[name]}
      detail={detail}
      value={settings[name]}
      onChange={(on) => saveSwitches({ [name]: on })}
    />
  );
  return (
    <Load query={useMessageSettings()}>
      {(settings) => (
        <>
          <Section title={t.notifyMe}>{pushes.map((name) => rowFor(settings, name))}</Section>
          <Section>{rowFor(settings, 'discreet', t.discreetDetail)}</Section>
        </>
      )}
    </Load>
  );
}

function Editor({ stored }: { stored: { rules: ReminderRule[] } }): JSX.Element {
  const t = useText(text);
  const names = useText(channelText);
  const leave = useLeave();
  const form = useForm({
    shape: reminderRules,
    values: stored,
    onSubmit: (edited) => saveRules(edited).then(leave),
  });
  const rules = form.watch('rules');
  const unused = offsets.filter((offset) => !rules.some(({ offsetMin }) => offsetMin === offset));
  const add = (offsetMin: number): void =>
    form.set('rules', [{ offsetMin, channels: ['whatsapp', 'email'] }, ...rules]);
  const change = (rule: ReminderRule, part: Partial<ReminderRule>): void =>
    form.set(
      'rules',
      rules.map((other) => (other.offsetMin === rule.offsetMin ? { ...rule, ...part } : other)),
    );
  const optionFor = (value: number): Option<number> => ({
    value,
    label: t.before(wordSpan(value, t.days)),
  });
  const hasRoom = rules.length < MAX_RULES;
  return (
    <FormScreen title={t.title} form={form}>
      {hasRoom && rules.every(({ offsetMin }) => offsetMin <= DAY_MIN) && (
        <Banner tone="accent" icon="Clock" message={t.suggestion}>
          <Button small look="plain" label={t.addThreeDays} onPress={() => add(THREE_DAYS_MIN)} />
        </Banner>
      )}
      <Stack gap="md">
        {rules.map((rule) => (
          <Card key={rule.offsetMin} padded>
            <Inline style={{ alignItems: 'flex-end' }}>
              <Stack grow>
                <Select
                  label={t.reminder}
                  value={rule.offsetMin}
                  options={[...unused, rule.offsetMin].sort((a, b) => a - b).map(optionFor)}
                  onChange={(offsetMin) => change(rule, { offsetMin })}
                />
              </Stack>
              <IconButton
                icon="Trash2"
                colour="inkSoft"
                label={t.removeRule}
                onPress={() =>
                  form.set(
                    'rules',
                    rules.filter(({ offsetMin }) => offsetMin !== rule.offsetMin),
                  )
                }
              />
            </Inline>
            <Pills
              label={t.channels}
              value={rule.channels}
              options={channels.map((value) => ({ value, label: names[value] }))}
              onChange={(chosen) => change(rule, { channels: chosen })}
            />
          </Card>
        ))}
        {hasRoom && (
          <Button icon="Plus" label={t.addRule} onPress={() => add(unused.at(-1) ?? THREE_DAYS_MIN)} />
        )}
        <Quiet>{t.quiet}</Quiet>
      </Stack>
      <Switches />
    </FormScreen>
  );
}

export const RemindersScreen = (): JSX.Element => (
  <LoadedScreen title={useText(text).title} query={useRules()}>
    {(stored) => <Editor stored={stored} />}
  </LoadedScreen>
);
