import type { Location } from '@careslot/core/shapes/location';
import type { JSX } from 'react';
import { useLocations } from '../../lib/practice';
import { useText } from '../../lib/preferences';
import { useGo } from '../../lib/routes';
import { Chip } from '../../ui/badges';
import { Section } from '../../ui/layout';
import { retireText } from '../../ui/retire-text';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Empty, Load } from '../../ui/states';
import { words } from '../../ui/words';
import { text } from './text';

export function LocationsScreen(): JSX.Element {
  const t = { ...useText(words), ...useText(retireText), ...useText(text) };
  const go = useGo();
  const locations = useLocations();
  const rowFor = ({ id, name, address, isOnline, active }: Location): JSX.Element => (
    <Row
      key={id}
      icon={isOnline ? 'Video' : 'MapPin'}
      title={name}
      detail={isOnline ? t.online : address}
      trailing={active ? undefined : <Chip label={t.inactive} />}
      onPress={() => go.navigate('EditLocation', { id })}
    />
  );
  return (
    <Screen
      title={t.title}
      query={locations}
      add={{ label: t.add, onPress: () => go.navigate('EditLocation') }}
    >
      <Section>
        <Load query={locations}>
          {({ items }) =>
            items.length > 0 ? items.map(rowFor) : <Empty icon="MapPin" title={t.none} body={t.noneBody} />
          }
        </Load>
      </Section>
    </Screen>
  );
}
