import type { Text } from '@careslot/core/language';

export const shareText = {
  share: { en: 'Share your page', es: 'Comparte tu página', pt: 'Compartilhe sua página' },
} satisfies Text;
