import type { Text } from '@careslot/core/language';

export const outboxText = {
  outbox: {
    en: 'Email is not set up on this server, so patients get none.',
    es: 'El correo no está configurado en este servidor, así que los pacientes no reciben ninguno.',
    pt: 'O e-mail não está configurado neste servidor, então os pacientes não recebem nenhum.',
  },
} satisfies Text;
