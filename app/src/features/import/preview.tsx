import { nameKey } from '@careslot/core/names';
import { type ColumnRole, columnRoles, type ImportResult } from '@careslot/core/shapes/import';
import { type JSX, type ReactNode, useMemo, useState } from 'react';
import { dotted } from '../../lib/format';
import { useText } from '../../lib/preferences';
import { Button } from '../../ui/button';
import { Checkbox, Segmented } from '../../ui/choices';
import { Labelled, SearchInput } from '../../ui/inputs';
import { Columns, Inline, Section, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Select } from '../../ui/select';
import { words } from '../../ui/words';
import type { Choices } from './queries';
import { roleText, text } from './text';

const PAGE = 50;

/** A long list, a part at a time. */
function Some<Item>({ items, children }: { items: Item[]; children(item: Item): ReactNode }): JSX.Element {
  const t = useText(text);
  const [count, setCount] = useState(PAGE);
  return (
    <>
      {items.slice(0, count).map(children)}
      {count < items.length && (
        <Button small look="plain" label={t.showMore} onPress={() => setCount(count + 4 * PAGE)} />
      )}
    </>
  );
}

export function ColumnChoices({
  result,
  choices,
  onChange,
}: {
  result: ImportResult;
  choices: Choices;
  onChange(choices: Choices): unknown;
}): JSX.Element {
  const t = useText(text);
  const roles = useText(roleText);
  const setRole = (index: number, role: ColumnRole): unknown =>
    onChange({
      ...choices,
      columns: result.columns.map((column, at) => (at === index ? role : column.role)).join(','),
    });
  const filled = result.columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ example }) => example);
  return (
    <Section padded title={t.columns}>
      {result.sheets.length > 1 && (
        <Select
          label={t.sheet}
          value={result.sheet}
          options={result.sheets.map((label, value) => ({ value, label }))}
          onChange={(sheet) => onChange({ sheet })}
        />
      )}
      <Columns min={200}>
        {filled.map(({ header, example, role, index }) => (
          <Select
            key={index}
            label={header || t.column(index + 1)}
            hint={example}
            value={role}
            options={columnRoles.map((value) => ({ value, label: roles[value] }))}
            onChange={(next) => setRole(index, next)}
          />
        ))}
      </Columns>
      {(result.needsDateOrder || choices.dateOrder) && (
        <Labelled label={t.dateOrder}>
          <Segmented<Choices['dateOrder']>
            label={t.dateOrder}
            value={choices.dateOrder}
            options={[
              { value: 'dmy', label: t.dmy },
              { value: 'mdy', label: t.mdy },
            ]}
            onChange={(dateOrder) => onChange({ ...choices, dateOrder })}
          />
        </Labelled>
      )}
    </Section>
  );
}

export function Problems({ problems }: Pick<ImportResult, 'problems'>): JSX.Element | null {
  const t = useText(text);
  return problems.length === 0 ? null : (
    <Section title={t.leftOut(problems.length)}>
      <Some items={problems}>
        {({ row, message }) => <Row key={row} title={t.row(row)} detail={message} />}
      </Some>
    </Section>
  );
}

export function RowChoices({
  patients,
  skipped,
  onChange,
}: Pick<ImportResult, 'patients'> & {
  skipped: ReadonlySet<number>;
  onChange(skipped: Set<number>): void;
}): JSX.Element | null {
  const t = { ...useText(words), ...useText(text) };
  const [typed, setTyped] = useState('');
  const keys = useMemo(() => patients.map(({ name }) => nameKey(name)), [patients]);
  const wanted = nameKey(typed);
  const toggle = (row: number, ticked: boolean): void =>
    onChange(new Set(ticked ? [...skipped].filter((other) => other !== row) : [...skipped, row]));
  const allOrNone = (
    <Inline gap="none">
      <Button small look="plain" label={t.all} onPress={() => onChange(new Set())} />
      <Button
        small
        look="plain"
        label={t.none}
        onPress={() => onChange(new Set(patients.map(({ row }) => row)))}
      />
    </Inline>
  );
  return patients.length === 0 ? null : (
    <Section padded title={t.rows} action={allOrNone}>
      {patients.length > PAGE && <SearchInput label={t.search} value={typed} onChangeText={setTyped} />}
      <Stack gap="xs">
        <Some items={patients.filter((_, index) => keys[index]?.includes(wanted))}>
          {({ row, name, phone, email, birthDate }) => (
            <Checkbox
              key={row}
              label={name}
              detail={dotted(phone, email, birthDate)}
              value={!skipped.has(row)}
              onChange={(ticked) => toggle(row, ticked)}
            />
          )}
        </Some>
      </Stack>
    </Section>
  );
}
