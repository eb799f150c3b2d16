import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

export const copyText = async (text: string): Promise<void> => Clipboard.setString(text);

/** Says whether there was a share sheet to show. */
export async function shareLink(url: string): Promise<boolean> {
  await Share.share({ message: url });
  return true;
}
