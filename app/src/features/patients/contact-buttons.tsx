import { whatsAppUrl } from '@careslot/core/phone';
import type { Patient } from '@careslot/core/shapes/patient';
import type { JSX } from 'react';
import { Linking } from 'react-native';
import { useText } from '../../lib/preferences';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icons';
import { Inline } from '../../ui/layout';
import { words } from '../../ui/words';
import { text } from './text';

export function ContactButtons({ phone, email }: Pick<Patient, 'phone' | 'email'>): JSX.Element {
  const t = { ...useText(words), ...useText(text) };
  const ways: [label: string, icon: IconName, url: string | null][] = [
    [t.call, 'Phone', phone && `tel:${phone}`],
    ['WhatsApp', 'MessageCircle', phone && whatsAppUrl(phone)],
    [t.email, 'Mail', email && `mailto:${encodeURIComponent(email).replace('%40', '@')}`],
  ];
  return (
    <Inline wrap>
      {ways.map(
        ([label, icon, url]) =>
          url && (
            <Button
              key={icon}
              small
              icon={icon}
              label={label}
              onPress={() => Linking.openURL(url)}
              style={{ flexGrow: 1 }}
            />
          ),
      )}
    </Inline>
  );
}
