import { Share } from 'react-native';

export interface ShareSheet {
  /** Opens the system share sheet. Links go inside `message`: Android has no separate URL field. */
  shareText(message: string): Promise<void>;
}

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
};
