import { Share } from 'react-native';

export const CAN_SHARE_TEXT: boolean = true;

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
