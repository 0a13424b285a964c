import Share from 'react-native-share';
import type { ShareMethod } from '../services';

export async function shareText(message: string): Promise<ShareMethod> {
  // `title` heads Android's chooser, and defaults to an English word.
  await Share.open({ message, title: 'Compartilhar', failOnCancel: false });
  return 'sheet';
}
