import { language } from '../lib/preferences';
import { copyText } from '../platform/sharing';
import { toast } from './feedback';
import { words } from './words';

export async function copy(content: string): Promise<void> {
  await copyText(content);
  toast(words.copied[language.get()]);
}
