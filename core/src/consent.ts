import type { Phrase } from './language';

export type ConsentChannel = 'whatsapp' | 'email';

/** What a patient agrees to. The page shows these words, and the consent log keeps them. */
export const consentWording: Record<ConsentChannel, Phrase<(professional: string) => string>> = {
  whatsapp: {
    en: (professional) => `${professional} may send me messages about my appointments by WhatsApp`,
    es: (professional) => `${professional} puede enviarme mensajes sobre mis citas por WhatsApp`,
    pt: (professional) => `${professional} pode me enviar mensagens sobre minhas consultas por WhatsApp`,
  },
  email: {
    en: (professional) => `${professional} may send me messages about my appointments by email`,
    es: (professional) => `${professional} puede enviarme mensajes sobre mis citas por correo`,
    pt: (professional) => `${professional} pode me enviar mensagens sobre minhas consultas por e-mail`,
  },
};
