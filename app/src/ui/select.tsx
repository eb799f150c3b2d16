import { nameKey } from '@careslot/core/names';
import { type JSX, useState } from 'react';
import { useText } from '../lib/preferences';
import type { Option } from './choices';
import { Chooser, type Labelling, SearchInput } from './inputs';
import { Row } from './row';
import { Sheet } from './sheet';
import { Icon } from './text';
import { words } from './words';

const SEARCH_FROM = 16;
const MAX_SHOWN = 60;

export interface SelectProps<Value> extends Labelling {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): unknown;
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose(): void }): JSX.Element {
  const t = useText(words);
  const [typed, setTyped] = useState('');
  const key = nameKey(typed);
  const matching = options.filter((option) =>
    nameKey(`${option.label} ${option.detail ?? ''}`).includes(key),
  );
  const header = options.length >= SEARCH_FROM && (
    <SearchInput label={t.search} value={typed} onChangeText={setTyped} />
  );
  return (
    <Sheet rows title={label} header={header} onClose={onClose}>
      {matching.slice(0, MAX_SHOWN).map((option) => (
        <Row
          key={String(option.value)}
          title={option.label}
          detail={option.detail}
          trailing={option.value === value ? <Icon name="Check" colour="accent" /> : null}
          onPress={() => {
            onClose();
            return onChange(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}

export const Select = <Value,>(props: SelectProps<Value>): JSX.Element => (
  <Chooser
    {...props}
    shown={props.options.find((option) => option.value === props.value)?.label}
    sheet={(close) => <OptionSheet {...props} onClose={close} />}
  />
);

/** Options for records that have a name. */
export const byName = (records: { id: string; name: string }[] = []): Option<string>[] =>
  records.map(({ id, name }) => ({ value: id, label: name }));
