import type { Text } from '@careslot/core/language';

export const freedText = {
  one: {
    en: (when: string) => `${when} has come free. Offer it to the waiting list?`,
    es: (when: string) => `Se liberó este horario: ${when}. ¿Ofrecerlo a la lista de espera?`,
    pt: (when: string) => `Este horário ficou livre: ${when}. Oferecer à lista de espera?`,
  },
  many: {
    en: (count: number) => `${count} times have come free. Offer them to the waiting list?`,
    es: (count: number) => `Se liberaron ${count} horarios. ¿Ofrecerlos a la lista de espera?`,
    pt: (count: number) => `${count} horários ficaram livres. Oferecer à lista de espera?`,
  },
  offer: { en: 'Offer', es: 'Ofrecer', pt: 'Oferecer' },
  keep: { en: 'Keep free', es: 'Dejar libre', pt: 'Deixar livre' },
} satisfies Text;
