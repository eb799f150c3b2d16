import { formatPhone } from '@careslot/core/phone';
import type { Patient } from '@careslot/core/shapes/patient';
import type { JSX } from 'react';
import { dotted, useFormat } from '../../lib/format';
import { Avatar } from '../../ui/badges';
import { Row } from '../../ui/row';

/** The birth date tells namesakes apart. */
export function PatientRow({ patient, onPress }: { patient: Patient; onPress?(): unknown }): JSX.Element {
  const format = useFormat();
  const { name, phone, email, birthDate } = patient;
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      detail={dotted(birthDate && format.date(birthDate, 'dayMonthYear'), phone ? formatPhone(phone) : email)}
      onPress={onPress}
    />
  );
}
