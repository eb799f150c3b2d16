import type { Text } from '@careslot/core/language';

export const text = {
  offline: {
    en: 'Offline – try again',
    es: 'Sin conexión – inténtalo de nuevo',
    pt: 'Sem conexão – tente de novo',
  },
  timeout: {
    en: 'The server is taking too long. Try again.',
    es: 'El servidor tarda demasiado. Inténtalo de nuevo.',
    pt: 'O servidor está demorando demais. Tente de novo.',
  },
  unexpected: {
    en: 'Something went wrong. Try again.',
    es: 'Algo salió mal. Inténtalo de nuevo.',
    pt: 'Algo deu errado. Tente de novo.',
  },
} satisfies Text;
